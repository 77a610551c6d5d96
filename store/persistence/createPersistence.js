import { createMigrate, persistReducer, persistStore, purgeStoredState } from 'redux-persist';

import { cacheTransform } from './cacheTransform';
import { createOutboxStorage } from './outboxStorage';

const CACHE_WRITE_THROTTLE_MS = 250;

// A change to the stored shape of OutboxEntry needs a new version and a migration keyed by it.
const OUTBOX_VERSION = 1;
const OUTBOX_MIGRATIONS = {};

/** Persists each slice under its own storage key, so that one failure cannot affect the others. */
export const createPersistence = (storage) => {
  const outboxStorage = createOutboxStorage(storage);
  // With a timeout, redux-persist replaces stored data that is slow to read with the initial state.
  const createConfig = (key, options) => ({ key, storage, timeout: 0, ...options });

  const configs = {
    device: createConfig('device', { whitelist: ['clockOffsetMs', 'lastMethod'] }),
    session: createConfig('session', { whitelist: ['me', 'recentGroupIds'] }),
    api: createConfig('cache', {
      whitelist: ['queries'],
      transforms: [cacheTransform],
      throttle: CACHE_WRITE_THROTTLE_MS,
    }),
    outbox: createConfig('outbox', {
      storage: outboxStorage,
      version: OUTBOX_VERSION,
      async migrate(storedState, version) {
        const migratedState = await createMigrate(OUTBOX_MIGRATIONS)(storedState, version);
        outboxStorage.markRestored();
        return migratedState;
      },
    }),
  };

  let persistor;
  let rehydration;

  return {
    wrapReducers: (reducers) =>
      Object.fromEntries(
        Object.entries(reducers).map(([name, reducer]) => [
          name,
          persistReducer(configs[name], reducer),
        ]),
      ),
    start(store) {
      rehydration = new Promise((resolve) => {
        persistor = persistStore(store, null, resolve);
      });
    },
    async waitUntilRestored() {
      await rehydration;
      outboxStorage.assertRestored();
    },
    flush: () => persistor.flush(),
    async flushOutbox() {
      await persistor.flush();
      outboxStorage.assertWritten();
    },
    removeServerData: () => Promise.all([configs.session, configs.api].map(purgeStoredState)),
  };
};
