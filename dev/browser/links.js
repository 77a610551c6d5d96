import { subscribeToWindowEvent } from './windowEvents';

/** Turns `#/invitation?token=x` into `thermoroll://invitation?token=x` and clears the hash. */
const consumeHashUrl = () => {
  const path = location.hash.slice('#/'.length);
  if (!path) return null;
  history.replaceState(null, '', location.pathname + location.search);
  return `thermoroll://${path}`;
};

export const createLinks = () => {
  const initialUrl = consumeHashUrl();
  window.addEventListener('hashchange', () => {
    const url = consumeHashUrl();
    if (url) window.dispatchEvent(new CustomEvent('deeplink', { detail: url }));
  });

  return {
    getInitialUrl: async () => initialUrl,
    subscribe: (listener) => subscribeToWindowEvent('deeplink', ({ detail }) => listener(detail)),
    openUrl: async (url) => {
      window.open(url, '_blank', 'noopener');
    },
    openAppSettings: async () => console.info('A phone would open the system settings now.'),
  };
};
