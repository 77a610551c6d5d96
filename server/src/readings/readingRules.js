import { isChiefAdmin } from '../access/access.js';
import { DAY_MS, getLocalDate, MINUTE_MS } from '../dates.js';
import { ApiError } from '../errors.js';
import { parseInstant } from '../sync/lastWriteWins.js';

const EDIT_WINDOW_MS = DAY_MS;
const CLOCK_SKEW_TOLERANCE_MS = 5 * MINUTE_MS;
const MAX_READING_AGE_DAYS = 366;

/** The schema checks the range. Its `multipleOf` misjudges binary fractions, so the step is here. */
function assertTemperatureStep(valueC) {
  if (Number(valueC.toFixed(1)) !== valueC) {
    throw new ApiError('temperature_out_of_range', 'valueC must be a multiple of 0.1', {
      field: 'valueC',
    });
  }
}

/** Validates `measuredAt` and caps it at `now`. */
function resolveMeasuredAt(measuredAt, now) {
  const options = { field: 'measuredAt' };
  if (measuredAt - now > CLOCK_SKEW_TOLERANCE_MS) {
    throw new ApiError('measured_at_in_future', 'measuredAt is after the server time', options);
  }
  if (now - measuredAt > MAX_READING_AGE_DAYS * DAY_MS) {
    const message = `measuredAt is more than ${MAX_READING_AGE_DAYS} days ago`;
    throw new ApiError('measured_at_too_old', message, options);
  }
  return measuredAt > now ? now : measuredAt;
}

/** Returns the values that a user enters, taking those missing from `input` from `defaults`. */
export function parseValues(input, defaults = { symptoms: [], note: '' }) {
  const { valueC, method, symptoms, note } = { ...defaults, ...input };
  assertTemperatureStep(valueC);
  const measuredAt = input.measuredAt
    ? parseInstant(input.measuredAt, 'measuredAt')
    : defaults.measuredAt;
  return { valueC, method, measuredAt, symptoms, note };
}

/** Adds the server-computed fields to the `values` of a new reading. */
export function evaluateValues(values, { timezone, feverThresholdC }, now) {
  const measuredAt = resolveMeasuredAt(values.measuredAt, now);
  return {
    ...values,
    measuredAt,
    localDate: getLocalDate(measuredAt, timezone),
    feverThresholdC,
    isFever: values.valueC >= feverThresholdC,
  };
}

/**
 * Adds the server-computed fields to the edited `values` of `reading`. It keeps its date unless
 * `measuredAt` changed, and its threshold unless it is dated today.
 */
export function evaluateEdit(reading, values, { timezone, feverThresholdC }, now) {
  const isSameInstant = values.measuredAt.getTime() === reading.measuredAt.getTime();
  const measuredAt = isSameInstant ? reading.measuredAt : resolveMeasuredAt(values.measuredAt, now);
  const localDate = isSameInstant ? reading.localDate : getLocalDate(measuredAt, timezone);
  const thresholdC =
    localDate === getLocalDate(now, timezone) ? feverThresholdC : reading.feverThresholdC;
  return {
    ...values,
    measuredAt,
    localDate,
    feverThresholdC: thresholdC,
    isFever: values.valueC >= thresholdC,
  };
}

/** A retry from a fast clock carries the original `measuredAt`, which was capped at `createdAt`. */
function isCappedRetry({ measuredAt, createdAt }, instants) {
  const isWithinSkew = (instant) =>
    instant > createdAt && instant - createdAt <= CLOCK_SKEW_TOLERANCE_MS;
  return measuredAt.getTime() === createdAt.getTime() && instants.every(isWithinSkew);
}

/** Returns true when a write of `values`, made at the client's `updatedAt`, changes nothing. */
export function hasSameValues(reading, values, updatedAt) {
  return (
    values.valueC === reading.valueC &&
    values.method === reading.method &&
    values.note === reading.note &&
    values.symptoms.length === reading.symptoms.length &&
    values.symptoms.every((symptom) => reading.symptoms.includes(symptom)) &&
    (values.measuredAt.getTime() === reading.measuredAt.getTime() ||
      isCappedRetry(reading, [values.measuredAt, updatedAt]))
  );
}

export function assertEnteredByCaller(caller, reading) {
  if (reading.enteredById !== caller.personId) {
    throw new ApiError('out_of_scope', `Reading ${reading.id} was entered by another person`);
  }
}

export function assertWithinEditWindow(reading, now) {
  if (now - reading.createdAt > EDIT_WINDOW_MS) {
    throw new ApiError('edit_window_expired', `Reading ${reading.id} is over 24 hours old`);
  }
}

export function assertCanDelete(caller, reading, now) {
  if (!isChiefAdmin(caller)) {
    assertEnteredByCaller(caller, reading);
    assertWithinEditWindow(reading, now);
  }
}

/** Returns the revision that records the values of `reading` before `action`. */
export function createRevision(reading, action, changedById, changedAt) {
  const { orgId, personId, valueC, method, measuredAt, symptoms, note, isFever } = reading;
  return {
    readingId: reading.id,
    orgId,
    personId,
    action,
    changedById,
    changedAt,
    valueC,
    method,
    measuredAt,
    symptoms,
    note,
    isFever,
  };
}
