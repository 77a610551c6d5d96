import { countDaysBetween } from './dates.js';
import { ApiError } from './errors.js';

/** Asserts that `from` to `to` is in order and has at most `maxDayCount` days, ends included. */
export function assertDateRange({ from, to, maxDayCount = Infinity, field }) {
  if (to < from) {
    throw new ApiError('invalid_date_range', `End date ${to} is before start date ${from}`, {
      field,
    });
  }
  if (countDaysBetween(from, to) + 1 > maxDayCount) {
    throw new ApiError('date_span_exceeded', `${from} to ${to} exceeds ${maxDayCount} days`, {
      field,
    });
  }
}
