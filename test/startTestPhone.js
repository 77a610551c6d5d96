import { waitFor } from '@testing-library/react-native';

import { createStore } from '../store/createStore';
import { meApi } from '../store/endpoints/meApi';
import { selectSessionStatus } from '../store/session/sessionSlice';
import { signIn } from '../store/session/sessionThunks';
import { createTestServices } from './createTestServices';

const waitUntil = (assertion) => waitFor(assertion, { interval: 1 });

/** Runs the store without screens against `server`, signed in as `person`. Call `stop` after use. */
export const startTestPhone = async (server, person) => {
  const { services, device } = createTestServices({ apiUrl: server.apiUrl });
  const sendHttpRequest = services.httpAdapter.getMockImplementation();
  let store;
  let stopStore;

  const launch = async () => {
    const createdStore = createStore(services);
    store = createdStore.store;
    stopStore = createdStore.startStore();
    await waitUntil(() => expect(selectSessionStatus(store.getState())).not.toBe('restoring'));
  };

  const signInAs = async (account) => {
    await store.dispatch(signIn(await server.signIn(account)));
    await store.dispatch(meApi.endpoints.getMe.initiate(undefined, { subscribe: false }));
    await waitUntil(() =>
      expect(services.storage.items.get('persist:session')).toContain(account.id),
    );
  };

  await launch();
  await signInAs(person);

  return {
    services,
    device,
    signInAs,
    dispatch: (action) => store.dispatch(action),
    select: (selector) => selector(store.getState()),
    stop: () => stopStore(),
    restart: () => {
      stopStore();
      return launch();
    },
    /** Routes the next request through `handleRequest(config, sendHttpRequest)`. */
    interceptNextRequest: (handleRequest) =>
      services.httpAdapter.mockImplementationOnce((config) =>
        handleRequest(config, sendHttpRequest),
      ),
  };
};

/** A request handler under which the server commits the request but the response is lost. */
export const dropResponse = async (config, sendHttpRequest) => {
  await sendHttpRequest(config);
  throw new Error('Connection reset');
};
