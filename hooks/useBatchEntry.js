import { useCallback, useEffect, useLayoutEffect, useReducer, useState } from 'react';
import { useStore } from 'react-redux';

import { getServerTimeMs, selectLastMethod } from '../store/deviceSlice';
import { enqueueDelete } from '../store/outbox/outboxThunks';
import { deleteReading, saveReading } from '../store/outbox/readingThunks';
import { createBatchEntryState, reduceBatchEntry } from '../utils/batchEntry/batchEntryReducer';
import { getPerson, listWrites } from '../utils/batchEntry/batchEntrySelectors';
import { useDeviceServices } from './useDeviceServices';
import { useMe } from './useMe';

const WRITE_THUNKS = {
  saveReading: (record, subject) => saveReading({ values: record, subject }),
  deleteReading: (record) => deleteReading(record),
  deleteAbsence: (record) => enqueueDelete('absence', record),
};

/**
 * Runs a batch entry over the roster's `people` as they are on mount, and performs the outbox
 * writes that the reducer queues. Returns the state and a stable `dispatch(type, payload)`.
 */
export const useBatchEntry = (people) => {
  const store = useStore();
  const { createId, haptics } = useDeviceServices();
  const { feverThresholdC } = useMe().organisation;
  const [state, dispatchAction] = useReducer(reduceBatchEntry, undefined, () =>
    createBatchEntryState({ people, feverThresholdC, method: selectLastMethod(store.getState()) }),
  );
  // A retried write is a new object, so it starts again.
  const [startedWrites] = useState(() => new WeakSet());

  const dispatch = useCallback(
    (type, payload) =>
      dispatchAction({
        ...payload,
        type,
        id: createId(),
        nowMs: getServerTimeMs(store.getState()),
      }),
    [createId, store],
  );

  // A layout effect, so that the grid and the summary include a write in their first frame.
  useLayoutEffect(() => {
    const performWrite = async ({ id: writeId, type, record, personId }) => {
      try {
        const thunk = WRITE_THUNKS[type](record, getPerson(state, personId));
        dispatch('completeWrite', { writeId, record: await store.dispatch(thunk) });
        haptics.playSuccess();
      } catch {
        dispatch('failWrite', { writeId });
        haptics.playWarning();
      }
    };

    for (const write of listWrites(state, 'queued')) {
      if (startedWrites.has(write)) continue;
      startedWrites.add(write);
      performWrite(write);
    }
  }, [state, dispatch, haptics, startedWrites, store]);

  useEffect(() => {
    if (state.warningCount > 0) haptics.playWarning();
  }, [state.warningCount, haptics]);

  return { state, dispatch };
};
