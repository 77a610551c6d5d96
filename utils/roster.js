import { coversDate, getInstant, isMeasurementDay } from './dates';
import { applyLocalWrites, omitRejectedWrites } from './outboxOverlay';
import { sortNewestFirst, summariseReadings } from './readings';

/**
 * @typedef {import('../services/apiTypes').components['schemas']['RosterPerson']} RosterPerson
 * On the phone, `measurementStatus` can also be 'unknown', and a person can have `syncStatus` and
 * `hasNamesake`.
 */

const getMeasurementStatus = ({ readings, absence, groupId, deadlineAt, isOutdated }) => {
  if (readings.length > 0) return 'measured';
  if (absence) return 'absent';
  // A group has no deadline on a day that is not one of its measurementWeekdays.
  if (groupId && !deadlineAt) return 'notRequired';
  return isOutdated ? 'unknown' : 'unmeasured';
};

const deriveStatusFields = (person) => {
  const { latestReading, highestReading, hasFever } = summariseReadings(person.readings);
  return {
    ...person,
    measurementStatus: getMeasurementStatus(person),
    hasFever,
    latestReading,
    maxValueC: highestReading?.valueC ?? null,
  };
};

const groupWrites = (writes, personIdField) => {
  const writesByPersonId = new Map();
  for (const write of writes) {
    const personId = write.record[personIdField];
    writesByPersonId.set(personId, [...(writesByPersonId.get(personId) ?? []), write]);
  }
  return writesByPersonId;
};

const getSyncStatus = (writes) =>
  ['rejected', 'pending'].find((status) => writes.some((write) => write.status === status));

const overlayReadings = (readings, writes, date) =>
  sortNewestFirst(
    // The readings of a roster have no localDate: they all belong to its date.
    applyLocalWrites(readings, omitRejectedWrites(writes)).filter(
      ({ localDate = date }) => localDate === date,
    ),
  );

/** Returns the absence that covers `date` once one person's absence `writes` are applied. */
export const overlayAbsence = (absence, writes, date) => {
  const lastWrite = omitRejectedWrites(writes).at(-1);
  if (!lastWrite) return absence;
  const { operation, record, status } = lastWrite;
  if (operation === 'delete' || !coversDate(record, date)) return null;
  const { startDate, endDate, reason } = record;
  return { startDate, endDate, reason, isUnsent: status === 'pending' };
};

/**
 * Applies the local writes to the roster rows of `date`. A row without writes keeps its identity,
 * so that a memoised component does not render it again.
 *
 * @param {RosterPerson[]} people
 */
export const overlayPeople = (people, { date, readingWrites, absenceWrites = [] }) => {
  const readingWritesById = groupWrites(readingWrites, 'personId');
  const absenceWritesById = groupWrites(absenceWrites, 'id');

  return people.map((person) => {
    const ownReadingWrites = readingWritesById.get(person.id) ?? [];
    const ownAbsenceWrites = absenceWritesById.get(person.id) ?? [];
    if (ownReadingWrites.length === 0 && ownAbsenceWrites.length === 0) return person;

    return deriveStatusFields({
      ...person,
      readings: overlayReadings(person.readings, ownReadingWrites, date),
      absence: overlayAbsence(person.absence, ownAbsenceWrites, date),
      syncStatus: getSyncStatus([
        ...ownReadingWrites.filter(({ record }) => record.localDate === date),
        ...ownAbsenceWrites,
      ]),
    });
  });
};

const getNameKey = ({ name }) => name.trim().toLowerCase();

/** Sets `hasNamesake` on the people who share their name with another of `people`. */
export const markNamesakes = (people) => {
  const nameCounts = new Map();
  for (const nameKey of people.map(getNameKey)) {
    nameCounts.set(nameKey, (nameCounts.get(nameKey) ?? 0) + 1);
  }
  return people.map((person) =>
    nameCounts.get(getNameKey(person)) > 1 ? { ...person, hasNamesake: true } : person,
  );
};

/**
 * Returns a fetched roster as it applies to `today`. One from an earlier day keeps its people and
 * running absences, loses that day's readings, and has `isOutdated` set.
 */
export const alignRosterToDate = (roster, today, timezone) => {
  if (roster.localDate >= today) return roster;
  const isRequired = isMeasurementDay(roster, today);
  const deadlineAt = getInstant(today, roster.dailyDeadline, timezone);

  return {
    ...roster,
    localDate: today,
    isOutdated: true,
    isMeasurementDay: isRequired,
    deadlineAt,
    people: roster.people.map((person) =>
      deriveStatusFields({
        ...person,
        isOutdated: true,
        readings: [],
        absence: person.absence && coversDate(person.absence, today) ? person.absence : null,
        deadlineAt: isRequired ? deadlineAt : null,
        remindedAt: null,
      }),
    ),
  };
};

export const filterByStatus = (people, ...statuses) =>
  people.filter(({ measurementStatus }) => statuses.includes(measurementStatus));

/** Counts people, not readings. People with a fever are also counted as measured. */
export const countStatuses = (people) => ({
  measuredCount: filterByStatus(people, 'measured').length,
  unmeasuredCount: filterByStatus(people, 'unmeasured').length,
  unknownCount: filterByStatus(people, 'unknown').length,
  absentCount: filterByStatus(people, 'absent').length,
  feverCount: people.filter(({ hasFever }) => hasFever).length,
});

/** Whether a roster row offers proxy entry, and is part of a batch entry. */
export const isAwaitingReading = ({ measurementStatus }) =>
  measurementStatus !== 'measured' && measurementStatus !== 'absent';

/** Returns the fields that identify a person in route parameters and proxy readings. */
export const getSubject = ({ id, name, referenceNumber, groupId, groupName }) => ({
  id,
  name,
  referenceNumber,
  groupId,
  groupName,
});
