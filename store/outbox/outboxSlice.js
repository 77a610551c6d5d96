import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectPersonId } from '../session/sessionSlice';

/**
 * @typedef {object} OutboxEntry The latest unsent write to one record.
 * @property {string} key Identifies the owner and the record.
 * @property {string} writeId Identifies this write, so that a response to an earlier one is ignored.
 * @property {string} ownerId The person who made the write.
 * @property {string} kind A key of OUTBOX_KINDS.
 * @property {'save' | 'delete'} operation
 * @property {object} record The record as the screens show it.
 * @property {'pending' | 'rejected'} status
 * @property {string} [errorCode] Why the server rejected the write.
 */

// Pruning happens only while online, so cached results are refetched before an entry is dropped.
const ACKNOWLEDGED_RETENTION_MS = 24 * 60 * 60 * 1000;

const omitKey = (entries, key) => entries.filter((entry) => entry.key !== key);

const outboxSlice = createSlice({
  name: 'outbox',
  // `acknowledged` holds accepted writes that cached results may not include yet.
  initialState: { entries: [], acknowledged: [], sequence: 0 },
  reducers: {
    putEntry(state, { payload: entry }) {
      state.entries = [...omitKey(state.entries, entry.key), entry];
    },
    revertEntry(state, { payload: { writeId, previousEntry } }) {
      const index = state.entries.findIndex((entry) => entry.writeId === writeId);
      if (index >= 0) state.entries.splice(index, 1, ...(previousEntry ? [previousEntry] : []));
    },
    discardEntry(state, { payload: key }) {
      state.entries = omitKey(state.entries, key);
    },
    discardOwnerEntries(state, { payload: ownerId }) {
      state.entries = state.entries.filter((entry) => entry.ownerId !== ownerId);
    },
    rejectEntry(state, { payload: { writeId, errorCode } }) {
      const rejectedEntry = state.entries.find((entry) => entry.writeId === writeId);
      if (rejectedEntry) Object.assign(rejectedEntry, { status: 'rejected', errorCode });
    },
    acknowledgeEntry(state, { payload: { entry, storedRecord, acknowledgedAtMs } }) {
      state.sequence += 1;
      state.entries = state.entries.filter(({ writeId }) => writeId !== entry.writeId);
      state.acknowledged = omitKey(state.acknowledged, entry.key).filter(
        (other) => acknowledgedAtMs - other.acknowledgedAtMs < ACKNOWLEDGED_RETENTION_MS,
      );
      state.acknowledged.push({
        ...entry,
        record: { ...entry.record, ...storedRecord },
        status: 'acknowledged',
        sequence: state.sequence,
        acknowledgedAtMs,
      });
    },
    clearAcknowledgedEntries(state) {
      state.acknowledged = [];
    },
  },
});

export const {
  putEntry,
  revertEntry,
  discardEntry,
  discardOwnerEntries,
  rejectEntry,
  acknowledgeEntry,
  clearAcknowledgedEntries,
} = outboxSlice.actions;
export const outboxReducer = outboxSlice.reducer;

const filterByOwner = (entries, personId) => entries.filter(({ ownerId }) => ownerId === personId);

/** The signed-in person's pending and rejected entries, oldest first. */
export const selectUnsentEntries = createSelector(
  [(state) => state.outbox.entries, selectPersonId],
  filterByOwner,
);

export const selectAcknowledgedEntries = createSelector(
  [(state) => state.outbox.acknowledged, selectPersonId],
  filterByOwner,
);
