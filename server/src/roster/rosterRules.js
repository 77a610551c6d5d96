import { getInstant, getLocalDate, getWeekday } from '../dates.js';

/** A person without a group has no schedule, and is expected to measure every day. */
export function isMeasurementDay(group, localDate) {
  return !group || group.measurementWeekdays.includes(getWeekday(localDate));
}

export function getDeadlineAt(group, localDate, timezone) {
  return getInstant(localDate, group.dailyDeadline, timezone);
}

export function getMeasurementStatus({ hasReading, hasAbsence, isRequired }) {
  if (hasReading) return 'measured';
  if (hasAbsence) return 'absent';
  return isRequired ? 'unmeasured' : 'notRequired';
}

/** The inverse of `getMeasurementStatus`: the facts that select each status. */
export const FACTS_BY_STATUS = {
  measured: { hasReading: true },
  absent: { hasReading: false, hasAbsence: true },
  unmeasured: { hasReading: false, hasAbsence: false, isRequired: true },
  notRequired: { hasReading: false, hasAbsence: false, isRequired: false },
};

/** Counts people by status. An entry stands for `personCount` people, one by default. */
export function countStatuses(entries) {
  const counts = { measuredCount: 0, unmeasuredCount: 0, feverCount: 0, absentCount: 0 };
  for (const { measurementStatus, hasFever, personCount = 1 } of entries) {
    if (measurementStatus === 'measured') counts.measuredCount += personCount;
    if (measurementStatus === 'unmeasured') counts.unmeasuredCount += personCount;
    if (measurementStatus === 'absent') counts.absentCount += personCount;
    if (hasFever) counts.feverCount += personCount;
  }
  return counts;
}

/** Returns `lastRemindedAt` when it falls on `localDate`, otherwise null. */
export function getRemindedAt(lastRemindedAt, localDate, timezone) {
  const isOnDate = lastRemindedAt && getLocalDate(lastRemindedAt, timezone) === localDate;
  return isOnDate ? lastRemindedAt : null;
}

/** Returns the schedule of `group` on `localDate`, in the form that `createRosterEntry` takes. */
export function getSchedule(group, localDate, timezone) {
  return {
    localDate,
    timezone,
    groupName: group?.name ?? null,
    isRequired: isMeasurementDay(group, localDate),
    deadlineAt: group ? getDeadlineAt(group, localDate, timezone) : null,
  };
}

/** Builds one roster row from a person with their `readings` of the day, newest first. */
export function createRosterEntry(person, schedule) {
  const { readings } = person;
  return {
    id: person.id,
    name: person.name,
    referenceNumber: person.referenceNumber,
    groupId: person.groupId,
    groupName: schedule.groupName,
    measurementStatus: getMeasurementStatus({
      hasReading: readings.length > 0,
      hasAbsence: person.absence !== null,
      isRequired: schedule.isRequired,
    }),
    hasFever: readings.some((reading) => reading.isFever),
    latestReading: readings[0] ?? null,
    maxValueC: readings.length > 0 ? Math.max(...readings.map(({ valueC }) => valueC)) : null,
    readings,
    absence: person.absence,
    deadlineAt: schedule.isRequired ? schedule.deadlineAt : null,
    remindedAt: getRemindedAt(person.lastRemindedAt, schedule.localDate, schedule.timezone),
    hasHighRiskItinerary: person.hasHighRiskItinerary,
  };
}
