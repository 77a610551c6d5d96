import { getServerTimeMs } from '../deviceSlice';
import { selectPersonId } from '../session/sessionSlice';
import { putEntry, revertEntry, selectUnsentEntries } from './outboxSlice';

export const getEntryKey = (ownerId, kind, recordId) => `${ownerId}/${kind}/${recordId}`;

/** Returns an updatedAt that is later than that of the version being edited, if there is one. */
export const getNextUpdatedAt = (state, editedRecord) => {
  const minimumMs = editedRecord?.updatedAt ? Date.parse(editedRecord.updatedAt) + 1 : 0;
  return new Date(Math.max(getServerTimeMs(state), minimumMs)).toISOString();
};

/** Sends what is pending now, and resolves when every entry has been attempted. */
export const syncOutbox =
  () =>
  (_dispatch, _getState, { outboxSync }) =>
    outboxSync.sendPendingEntries();

/**
 * Queues a write, replacing any unsent write to the same record. Resolves once it is in the phone's
 * storage, without waiting for the network; otherwise rejects with the code `storage_failed`.
 */
export const enqueueWrite =
  ({ kind, operation, record }) =>
  async (dispatch, getState, { persistence, services }) => {
    const ownerId = selectPersonId(getState());
    const key = getEntryKey(ownerId, kind, record.id);
    const writeId = services.createId();
    const previousEntry = selectUnsentEntries(getState()).find((entry) => entry.key === key);

    dispatch(putEntry({ key, writeId, ownerId, kind, operation, record, status: 'pending' }));
    try {
      await persistence.flushOutbox();
    } catch (error) {
      dispatch(revertEntry({ writeId, previousEntry }));
      throw error;
    }
    dispatch(syncOutbox());
    return record;
  };

/** Queues a new or edited record with its next updatedAt. */
export const enqueueSave = (kind, record) => (dispatch, getState) => {
  const updatedAt = getNextUpdatedAt(getState(), record);
  return dispatch(enqueueWrite({ kind, operation: 'save', record: { ...record, updatedAt } }));
};

export const enqueueDelete = (kind, record) => enqueueWrite({ kind, operation: 'delete', record });
