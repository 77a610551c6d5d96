import {
  addDays,
  coversDate,
  getInstant,
  getLocalDate,
  isMeasurementDay,
  listDates,
} from './dates';
import { summariseReadings } from './readings';

const RECENT_DAY_COUNT = 7;

const summariseDate = (readings, date) =>
  summariseReadings(readings.filter(({ localDate }) => localDate === date));

const getMeasurementStatus = ({ latestReading, absence, group, today, isLoaded }) => {
  if (latestReading) return 'measured';
  if (!isLoaded) return 'unknown';
  if (absence) return 'absent';
  return isMeasurementDay(group, today) ? 'unmeasured' : 'notRequired';
};

/**
 * Derives the signed-in person's status for `today`.
 *
 * @param {object} options
 * @param {object[]} options.readings Their readings, newest first.
 * @param {boolean} options.isLoaded Whether `readings` includes a result from the server.
 * @param {object} [options.myStatus] The last result of GET /me/status, possibly from an earlier day.
 */
export const getDayStatus = ({ me, today, readings, isLoaded, myStatus }) => {
  const { group, administeredGroups, organisation } = me;
  const { latestReading, hasFever } = summariseDate(readings, today);
  const absence =
    myStatus?.absence && coversDate(myStatus.absence, today) ? myStatus.absence : null;
  const measurementStatus = getMeasurementStatus({
    latestReading,
    absence,
    group,
    today,
    isLoaded,
  });

  const isUnmeasured = measurementStatus === 'unmeasured';
  // A group's own administrators are not on its roster, so its deadline does not apply to them.
  const hasDeadline =
    isUnmeasured && group && !administeredGroups.some(({ id }) => id === group.id);
  const remindedAt = isUnmeasured ? myStatus?.remindedAt : null;
  const feverReadings = readings.filter(({ isFever }) => isFever);

  return {
    measurementStatus,
    latestReading,
    hasFever,
    highestFeverReading: summariseDate(feverReadings, today).highestReading,
    previousReading: readings.find(({ localDate }) => localDate < today) ?? null,
    absence,
    deadlineAt: hasDeadline ? getInstant(today, group.dailyDeadline, organisation.timezone) : null,
    remindedAt:
      remindedAt && getLocalDate(remindedAt, organisation.timezone) === today ? remindedAt : null,
  };
};

/** Summarises each of the last 7 days, oldest first. */
export const listRecentDays = (readings, today) =>
  listDates(addDays(today, 1 - RECENT_DAY_COUNT), today).map((date) => ({
    date,
    ...summariseDate(readings, date),
  }));
