const UNAVAILABLE_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  'ER_CON_COUNT_ERROR',
  'ER_CONNECTION_KILLED',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
  'PROTOCOL_CONNECTION_LOST',
]);

/** A value that satisfies the API's schema but that its column cannot hold or be compared with. */
const INVALID_VALUE_CODES = new Set([
  'ER_CANT_AGGREGATE_2COLLATIONS',
  'ER_DATA_TOO_LONG',
  'ER_IMPOSSIBLE_STRING_CONVERSION',
  'ER_TRUNCATED_WRONG_VALUE',
  'ER_WRONG_VALUE',
]);

export function isDuplicateKeyError(error) {
  return error.code === 'ER_DUP_ENTRY';
}

export function isDeadlockError(error) {
  return error.code === 'ER_LOCK_DEADLOCK';
}

/** The parent row was deleted while the request was running. */
export function isMissingParentError(error) {
  return error.code === 'ER_NO_REFERENCED_ROW_2';
}

export function isInvalidValueError(error) {
  return INVALID_VALUE_CODES.has(error.code);
}

/** The database is unreachable or overloaded, so the same request may succeed later. */
export function isDatabaseUnavailableError(error) {
  return (
    UNAVAILABLE_CODES.has(error.code) || error.fatal === true || error.name === 'KnexTimeoutError'
  );
}
