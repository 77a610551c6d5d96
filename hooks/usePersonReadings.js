import { useMemo } from 'react';

import {
  useGetMyReadingsInfiniteQuery,
  useGetPersonReadingsInfiniteQuery,
} from '../store/endpoints/readingsApi';
import { applyLocalWrites, omitRejectedWrites } from '../utils/outboxOverlay';
import { sortNewestFirst } from '../utils/readings';
import { useLocalWrites } from './useLocalWrites';
import { useMe } from './useMe';
import { usePagedItems } from './usePagedItems';

const useOverlaidReadings = (query, personId) => {
  const storedReadings = usePagedItems(query.currentData);
  const allWrites = useLocalWrites('reading', query.currentData);
  const overlaidReadings = useMemo(() => {
    const writes = allWrites.filter(({ record }) => record.personId === personId);
    return {
      readings: sortNewestFirst(applyLocalWrites(storedReadings, writes)),
      countedReadings: sortNewestFirst(
        applyLocalWrites(storedReadings, omitRejectedWrites(writes)),
      ),
    };
  }, [storedReadings, allWrites, personId]);
  return { query, ...overlaidReadings };
};

/**
 * Returns a person's readings with the outbox overlaid, newest first. `readings` is for lists and
 * includes rejected writes; `countedReadings` is for statuses and charts and ignores them.
 */
export const usePersonReadings = (personId) =>
  useOverlaidReadings(useGetPersonReadingsInfiniteQuery(personId), personId);

/** As usePersonReadings, for the signed-in person, and available offline. */
export const useMyReadings = () => {
  const personId = useMe().person.id;
  return useOverlaidReadings(useGetMyReadingsInfiniteQuery(personId), personId);
};
