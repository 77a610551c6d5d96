import { z } from 'zod';

import { MAX_NOTE_LENGTH, MAX_READING_AGE_DAYS } from '../data/limits';
import { addDays, getInstant, getLocalDate, getLocalTime } from './dates';
import { ERROR_MESSAGES } from './errorMessages';
import { createOptionalTextSchema } from './fieldSchemas';

/** The optional fields of a new reading. A null measuredAt stands for the moment of saving. */
export const EMPTY_DETAILS = { measuredAt: null, symptoms: [], note: '' };

export const noteFormSchema = z.object({ note: createOptionalTextSchema(MAX_NOTE_LENGTH) });

/** The earliest date on which every time of day is recent enough for the server. */
export const getEarliestReadingDate = (today) => addDays(today, -(MAX_READING_AGE_DAYS - 2));

export const splitInstant = (instant, timezone) => ({
  date: getLocalDate(instant, timezone),
  time: getLocalTime(instant, timezone),
});

/** Converts a date and time in `timezone` to `{ measuredAt }`, or to `{ error }` after `nowMs`. */
export const resolveMeasuredAt = ({ date, time }, timezone, nowMs) => {
  const measuredAt = getInstant(date, time, timezone);
  if (Date.parse(measuredAt) > nowMs) return { error: ERROR_MESSAGES.measured_at_in_future };
  return { measuredAt };
};
