import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createApiClient } from '../services/apiClient';
import { api } from './api';
import { deviceReducer, setClockOffset } from './deviceSlice';
import { outboxReducer } from './outbox/outboxSlice';
import { createOutboxSync } from './outbox/outboxSync';
import { createPersistence } from './persistence/createPersistence';
import { addSessionListeners } from './session/sessionListeners';
import { selectPersonId, sessionReducer } from './session/sessionSlice';
import { restoreSession, signOut } from './session/sessionThunks';
import { subscribeToDeviceEvents } from './subscribeToDeviceEvents';

/**
 * Creates the store for a set of device services. `startStore` restores the session and begins
 * background work; it returns a function that stops that work.
 */
export const createStore = (services) => {
  const persistence = createPersistence(services.storage);
  const apiClient = createApiClient({
    apiUrl: services.apiUrl,
    httpAdapter: services.httpAdapter,
    secureStorage: services.secureStorage,
    onClockOffset: (offsetMs) => store.dispatch(setClockOffset(offsetMs)),
    onSessionExpired: () => store.dispatch(signOut({ hasExpired: true })),
  });
  const extraArgument = { services, apiClient, persistence };
  const listeners = createListenerMiddleware();

  const store = configureStore({
    reducer: persistence.wrapReducers({
      device: deviceReducer,
      session: sessionReducer,
      outbox: outboxReducer,
      api: api.reducer,
    }),
    // The development checks traverse the whole cache on every action, which delays key presses.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const outboxSync = createOutboxSync({ store, apiClient });
  extraArgument.outboxSync = outboxSync;

  addSessionListeners(listeners.startListening);
  listeners.startListening({
    predicate: (_action, state, previousState) =>
      selectPersonId(state) !== selectPersonId(previousState),
    effect: () => outboxSync.sendPendingEntries(),
  });

  const startStore = () => {
    persistence.start(store);
    outboxSync.start();
    const unsubscribe = subscribeToDeviceEvents(store, services.connectivity);
    store.dispatch(restoreSession());
    return () => {
      unsubscribe();
      outboxSync.stop();
    };
  };

  return { store, startStore };
};
