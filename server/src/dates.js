import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone.js';
import utcPlugin from 'dayjs/plugin/utc.js';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Constructing a formatter costs far more than using one, and reports use one for every row.
const formattersByTimezone = new Map();

function getFormatter(timezone) {
  if (!formattersByTimezone.has(timezone)) {
    // The Swedish locale formats as `YYYY-MM-DD HH:mm`.
    const options = { timeZone: timezone, dateStyle: 'short', timeStyle: 'short' };
    formattersByTimezone.set(timezone, new Intl.DateTimeFormat('sv-SE', options));
  }
  return formattersByTimezone.get(timezone);
}

export function isValidTimezone(timezone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the date of the Date `instant` in `timezone`, as YYYY-MM-DD. */
export function getLocalDate(instant, timezone) {
  return getFormatter(timezone).format(instant).slice(0, 10);
}

/** Returns the time of day of the Date `instant` in `timezone`, as HH:mm. */
export function getLocalTime(instant, timezone) {
  return getFormatter(timezone).format(instant).slice(-5);
}

/** Returns the Date at which clocks in `timezone` show `localDate` and `timeOfDay` (HH:mm). */
export function getInstant(localDate, timeOfDay, timezone) {
  return dayjs.tz(`${localDate} ${timeOfDay}`, timezone).toDate();
}

export function addMilliseconds(instant, durationMs) {
  return new Date(instant.getTime() + durationMs);
}

export function addDays(localDate, dayCount) {
  return dayjs.utc(localDate).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns 0 for equal dates, and a negative number when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay();
}
