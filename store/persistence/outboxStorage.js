const createStorageError = (message, cause) =>
  Object.assign(new Error(message, { cause }), { code: 'storage_failed' });

/**
 * Wraps the phone's storage for the outbox. redux-persist swallows storage errors, and after a
 * failed read it overwrites the stored state with the initial one. This wrapper refuses to write
 * until the stored outbox has been restored, and remembers whether the last write failed.
 */
export const createOutboxStorage = (storage) => {
  let isRestored = false;
  let lastWriteError = null;

  const assertRestored = () => {
    if (!isRestored) throw createStorageError('The stored outbox could not be read');
  };

  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      try {
        assertRestored();
        await storage.setItem(key, value);
        lastWriteError = null;
      } catch (error) {
        lastWriteError = error;
      }
    },
    markRestored() {
      isRestored = true;
    },
    assertRestored,
    assertWritten() {
      if (lastWriteError) throw createStorageError('The outbox write failed', lastWriteError);
    },
  };
};
