import { waitFor } from '@testing-library/react-native';

import { createStore } from '../store/createStore';
import { meApi } from '../store/endpoints/meApi';
import { selectSessionStatus } from '../store/session/sessionSlice';
import { signIn } from '../store/session/sessionThunks';
import { createTestServices } from './createTestServices';

const waitUntil = (assertion) => waitFor(assertion, { interval: 1 });

const NEVER_SETTLED = new Promise(() => {});

/**
 * Returns the services of one app process. After `killProcess`, its calls never settle, so work
 * that was in flight cannot write to the storage that the next process uses.
 */
const createProcessServices = (services) => {
  let isRunning = true;
  const bindToProcess =
    (callService) =>
    async (...args) => {
      if (!isRunning) return NEVER_SETTLED;
      return callService(...args).finally(() => (isRunning ? undefined : NEVER_SETTLED));
    };
  const bindStorage = ({ getItem, setItem, removeItem }) => ({
    getItem: bindToProcess(getItem),
    setItem: bindToProcess(setItem),
    removeItem: bindToProcess(removeItem),
  });

  return {
    processServices: {
      ...services,
      httpAdapter: bindToProcess(services.httpAdapter),
      storage: bindStorage(services.storage),
      secureStorage: bindStorage(services.secureStorage),
    },
    killProcess: () => {
      isRunning = false;
    },
  };
};

/** Runs the store without screens against `server`, signed in as `person`. Call `stop` after use. */
export const startTestPhone = async (server, person) => {
  const { services, device } = createTestServices({ apiUrl: server.apiUrl });
  const sendHttpRequest = services.httpAdapter.getMockImplementation();
  let store;
  let stopProcess;

  const launchApp = async () => {
    const { processServices, killProcess } = createProcessServices(services);
    const createdStore = createStore(processServices);
    store = createdStore.store;
    const stopStore = createdStore.startStore();
    stopProcess = () => {
      stopStore();
      killProcess();
    };
    await waitUntil(() => expect(selectSessionStatus(store.getState())).not.toBe('restoring'));
  };

  const signInAs = async (account) => {
    await store.dispatch(signIn(await server.signIn(account)));
    await store.dispatch(meApi.endpoints.getMe.initiate(undefined, { subscribe: false }));
    await waitUntil(() =>
      expect(services.storage.items.get('persist:session')).toContain(account.id),
    );
  };

  await launchApp();
  await signInAs(person);

  return {
    services,
    device,
    signInAs,
    dispatch: (action) => store.dispatch(action),
    select: (selector) => selector(store.getState()),
    stop: () => stopProcess(),
    restart: () => {
      stopProcess();
      return launchApp();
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
