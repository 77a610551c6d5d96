import { useMemo } from 'react';

import { useGetRosterQuery } from '../store/endpoints/rosterApi';
import { alignRosterToDate, countStatuses, markNamesakes, overlayPeople } from '../utils/roster';
import { useLocalWrites } from './useLocalWrites';
import { useMe } from './useMe';
import { useToday } from './useToday';

/**
 * Returns a group's roster for today with the outbox overlaid, or an undefined `roster` until the
 * first result is available.
 */
export const useRoster = (groupId, queryOptions) => {
  const query = useGetRosterQuery(groupId, queryOptions);
  const data = query.currentData;
  const today = useToday();
  const { timezone } = useMe().organisation;
  const readingWrites = useLocalWrites('reading', data);
  const absenceWrites = useLocalWrites('absence', data);

  const fetchedRoster = useMemo(
    () =>
      data && alignRosterToDate({ ...data, people: markNamesakes(data.people) }, today, timezone),
    [data, today, timezone],
  );

  const roster = useMemo(() => {
    if (!fetchedRoster) return undefined;
    const date = fetchedRoster.localDate;
    const people = overlayPeople(fetchedRoster.people, { date, readingWrites, absenceWrites });
    return { ...fetchedRoster, people, counts: countStatuses(people) };
  }, [fetchedRoster, readingWrites, absenceWrites]);

  return { query, roster };
};
