import { subscribeToWindowEvent } from './windowEvents';

// The initial state ignores navigator.onLine, which is false on a machine without a network although
// the local API is reachable. End-to-end tests set `isOffline` to start the app offline.
export const connectivity = {
  subscribe: (listener) => {
    const unsubscribeCallbacks = [
      subscribeToWindowEvent('online', () => listener(true)),
      subscribeToWindowEvent('offline', () => listener(false)),
    ];
    listener(!localStorage.getItem('isOffline'));
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  },
};
