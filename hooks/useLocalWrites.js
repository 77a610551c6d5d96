import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectAcknowledgedEntries, selectUnsentEntries } from '../store/outbox/outboxSlice';
import { listLocalWrites } from '../utils/outboxOverlay';

/** Returns the outbox writes of one kind to overlay on `data`, a plain or paged query result. */
export const useLocalWrites = (kind, data) => {
  const acknowledgedEntries = useSelector(selectAcknowledgedEntries);
  const unsentEntries = useSelector(selectUnsentEntries);
  const outboxSequence = (data?.pages?.[0] ?? data)?.outboxSequence;
  return useMemo(
    () => listLocalWrites({ acknowledgedEntries, unsentEntries, kind, outboxSequence }),
    [acknowledgedEntries, unsentEntries, kind, outboxSequence],
  );
};
