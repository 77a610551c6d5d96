import { ApiError } from '../errors.js';

/** Parses a request's date-time. The schema admits leap seconds and years that MySQL refuses. */
export function parseInstant(text, field) {
  const instant = new Date(text);
  if (!(instant.getTime() >= 0)) {
    throw new ApiError('validation_failed', `${field} must be an instant after 1970`, { field });
  }
  return instant;
}

/** Returns true when a write that carries `updatedAt` must leave `storedRecord` unchanged. */
export function isStaleWrite(storedRecord, updatedAt) {
  return storedRecord.deleted || parseInstant(updatedAt, 'updatedAt') <= storedRecord.updatedAt;
}

/** Caps `updatedAt` at `now`, so that a fast client clock cannot block later writes. */
export function capUpdatedAt(updatedAt, now) {
  return new Date(Math.min(parseInstant(updatedAt, 'updatedAt'), now));
}
