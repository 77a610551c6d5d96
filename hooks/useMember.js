import { isAccessError } from '../services/ApiError';
import { useGetPersonQuery } from '../store/endpoints/peopleApi';
import { useGetDeletedReadingsQuery } from '../store/endpoints/readingsApi';
import { coversDate } from '../utils/dates';
import { overlayAbsence } from '../utils/roster';
import { useLocalWrites } from './useLocalWrites';
import { usePersonReadings } from './usePersonReadings';
import { useRoster } from './useRoster';
import { useToday } from './useToday';

const useAbsence = (personId, fetchedPerson, rosterPerson) => {
  const today = useToday();
  const writes = useLocalWrites('absence', fetchedPerson).filter(
    ({ record }) => record.id === personId,
  );
  if (!fetchedPerson && rosterPerson) return rosterPerson.absence;
  const absence = overlayAbsence(fetchedPerson?.absence, writes, today);
  return absence && coversDate(absence, today) ? absence : null;
};

/**
 * Gathers what an administrator sees of one person. Without a connection, `subject` identifies the
 * person and the cached roster of their group supplies today's status.
 */
export const useMember = (subject) => {
  const today = useToday();
  const personQuery = useGetPersonQuery(subject.id);
  const deletedQuery = useGetDeletedReadingsQuery(subject.id);
  const history = usePersonReadings(subject.id);
  const person = personQuery.currentData ?? subject;
  const { roster } = useRoster(person.groupId, {
    skip: !person.groupId,
    refetchOnMountOrArgChange: false,
  });
  const rosterPerson = roster?.people.find(({ id }) => id === person.id);
  const absence = useAbsence(person.id, personQuery.currentData, rosterPerson);

  // After a failed refresh, the cached history may be from an earlier day.
  const isHistoryCurrent = history.query.currentData !== undefined && !history.query.error;
  const todayReadings =
    !isHistoryCurrent && rosterPerson
      ? rosterPerson.readings
      : history.countedReadings.filter(({ localDate }) => localDate === today);
  const isKnown = isHistoryCurrent || (rosterPerson !== undefined && !roster.isOutdated);

  return {
    person,
    history,
    day: { status: person.status, todayReadings, isKnown, absence, rosterPerson },
    deletedQuery,
    accessError: [personQuery.error, history.query.error].find(isAccessError),
  };
};
