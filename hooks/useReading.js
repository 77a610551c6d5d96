import { useSelector } from 'react-redux';

import { isAccessError } from '../services/ApiError';
import { useGetReadingQuery } from '../store/endpoints/readingsApi';
import { selectUnsentEntries } from '../store/outbox/outboxSlice';
import { applyLocalWrites } from '../utils/outboxOverlay';
import { useLocalWrites } from './useLocalWrites';

/**
 * Returns a `reading` with the outbox overlaid, its `unsentEntry` and its `query`. `listedReading`,
 * a list's copy, is used until the query has a result, so that the reading also opens offline.
 */
export const useReading = (readingId, listedReading) => {
  const isOwnEntry = ({ kind, record }) => kind === 'reading' && record.id === readingId;
  const unsentEntry = useSelector((state) => selectUnsentEntries(state).find(isOwnEntry));
  const query = useGetReadingQuery(readingId, { skip: unsentEntry?.record.createdAt === null });
  const writes = useLocalWrites('reading', query.currentData).filter(isOwnEntry);

  if (!unsentEntry && isAccessError(query.error)) return { query };

  // A list's copy of an unsent write is obsolete once that write has left the outbox.
  const baseReading = query.currentData ?? (listedReading?.syncStatus ? undefined : listedReading);
  const [overlaidReading] = applyLocalWrites(baseReading ? [baseReading] : [], writes);
  const lastRecord = writes.at(-1)?.record;
  const reading = overlaidReading ?? (lastRecord && { ...lastRecord, deleted: true });
  return { query, reading, unsentEntry };
};
