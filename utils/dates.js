import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

// A date is a 'YYYY-MM-DD' string, a time an 'HH:mm' string, and an instant an ISO string or
// milliseconds. Date arithmetic runs in UTC, where every day has 24 hours.
const DATE_FORMAT = 'YYYY-MM-DD';

export const parseDate = (date) => dayjs.utc(date);

export const getLocalDate = (instant, timezone) => dayjs(instant).tz(timezone).format(DATE_FORMAT);

export const getLocalTime = (instant, timezone) => dayjs(instant).tz(timezone).format('HH:mm');

/** Returns the ISO instant at which clocks in `timezone` show `date` and `time`. */
export const getInstant = (date, time, timezone) =>
  dayjs.tz(`${date} ${time}`, timezone).toISOString();

export const addDays = (date, dayCount) => parseDate(date).add(dayCount, 'day').format(DATE_FORMAT);

/** Counts the days from `startDate` to `endDate`, both included. */
export const countDays = (startDate, endDate) =>
  parseDate(endDate).diff(parseDate(startDate), 'day') + 1;

/** Lists the dates from `startDate` to `endDate`, both included. */
export const listDates = (startDate, endDate) =>
  Array.from({ length: countDays(startDate, endDate) }, (_, index) => addDays(startDate, index));

/** Returns 0 for Sunday to 6 for Saturday. */
const getWeekday = (date) => parseDate(date).day();

export const coversDate = ({ startDate, endDate }, date) => startDate <= date && date <= endDate;

/** Every day is a measurement day for a person without a group. */
export const isMeasurementDay = (group, date) =>
  !group || group.measurementWeekdays.includes(getWeekday(date));
