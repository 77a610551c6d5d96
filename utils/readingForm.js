import { z } from 'zod';

import { MAX_NOTE_LENGTH, MAX_READING_AGE_DAYS } from '../data/limits';
import { addDays, getInstant, getLocalDate, getLocalTime } from './dates';
import { ERROR_MESSAGES } from './errorMessages';
import { createOptionalTextSchema } from './fieldSchemas';
import { EMPTY_INPUT, formatInput } from './temperatureInput';

/** The optional fields of a new reading. A null measuredAt stands for the moment of saving. */
export const EMPTY_DETAILS = { measuredAt: null, symptoms: [], note: '' };

/** A new reading starts without a value, and with the method that was last used. */
export const getInitialValues = (editedReading, lastMethod) => {
  if (!editedReading) return { input: EMPTY_INPUT, method: lastMethod, ...EMPTY_DETAILS };
  const { valueC, method, measuredAt, symptoms, note } = editedReading;
  return { input: formatInput(valueC), method, measuredAt, symptoms, note };
};

const serializeValues = ({ input, method, measuredAt, symptoms, note }) =>
  JSON.stringify([input, method, measuredAt, [...symptoms].sort(), note]);

export const hasChanges = (values, initialValues) =>
  serializeValues(values) !== serializeValues(initialValues);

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
