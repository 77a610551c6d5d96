import { NETWORK_ERROR } from '../../services/ApiError';
import { api } from '../api';
import { OUTBOX_KINDS } from './outboxKinds';
import { acknowledgeEntry, rejectEntry, selectUnsentEntries } from './outboxSlice';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const REJECTION_STATUSES = [400, 403, 404, 409, 410, 413, 422];

export const getRetryDelayMs = (failedPassCount) =>
  Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failedPassCount - 1), MAX_RETRY_DELAY_MS);

const isObsolete = (entry, error) =>
  error.code === 'not_found' &&
  (entry.operation === 'delete' || OUTBOX_KINDS[entry.kind].isObsoleteWhenNotFound);

const affectsEveryRequest = (error) => error.code === NETWORK_ERROR || error.status === 429;

/** Sends the signed-in person's pending entries one at a time, and retries with capped backoff. */
export const createOutboxSync = ({ store, apiClient }) => {
  const failureCounts = new Map();
  let failedPassCount = 0;
  let lastPass = Promise.resolve();
  let nextPass = null;
  let retryTimer;
  let isStopped = true;

  const getFailureCount = (entry) => failureCounts.get(entry.writeId) ?? 0;

  // Entries that failed before go last, so that one of them cannot block the rest.
  const findNextEntry = (attemptedWriteIds) =>
    selectUnsentEntries(store.getState())
      .filter((entry) => entry.status === 'pending' && !attemptedWriteIds.has(entry.writeId))
      .sort((first, second) => getFailureCount(first) - getFailureCount(second))[0];

  /** Resolves with the tags to invalidate, or rejects when the entry must be retried. */
  const sendEntry = async (entry) => {
    const { requests, getTags } = OUTBOX_KINDS[entry.kind];
    let storedRecord;
    try {
      storedRecord = await apiClient.sendRequest(requests[entry.operation](entry.record));
    } catch (error) {
      if (!REJECTION_STATUSES.includes(error.status)) throw error;
      if (!isObsolete(entry, error)) {
        store.dispatch(rejectEntry({ writeId: entry.writeId, errorCode: error.code }));
        return ['Me', 'Roster'];
      }
    }
    store.dispatch(acknowledgeEntry({ entry, storedRecord, acknowledgedAtMs: Date.now() }));
    return getTags(entry.record);
  };

  const runPass = async () => {
    nextPass = null;
    clearTimeout(retryTimer);
    const attemptedWriteIds = new Set();
    const tags = [];
    let hasFailed = false;

    while (!isStopped) {
      const entry = findNextEntry(attemptedWriteIds);
      if (!entry) break;
      attemptedWriteIds.add(entry.writeId);
      try {
        tags.push(...(await sendEntry(entry)));
        failureCounts.delete(entry.writeId);
      } catch (error) {
        hasFailed = true;
        failureCounts.set(entry.writeId, getFailureCount(entry) + 1);
        if (affectsEveryRequest(error)) break;
      }
    }

    if (isStopped) return;
    if (tags.length > 0) store.dispatch(api.util.invalidateTags(tags));
    failedPassCount = hasFailed ? failedPassCount + 1 : 0;
    if (hasFailed) retryTimer = setTimeout(sendPendingEntries, getRetryDelayMs(failedPassCount));
  };

  /** Queues a pass behind the running one, and resolves when it has finished. */
  const sendPendingEntries = () => {
    if (!nextPass) {
      nextPass = lastPass.then(runPass);
      lastPass = nextPass;
    }
    return nextPass;
  };

  return {
    sendPendingEntries,
    start() {
      isStopped = false;
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
};
