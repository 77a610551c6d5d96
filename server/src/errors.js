/** Codes that are not listed name a broken rule, and have the status 422. */
const STATUS_BY_CODE = {
  malformed_request: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  out_of_scope: 403,
  edit_window_expired: 403,
  account_deactivated: 403,
  not_found: 404,
  account_exists: 409,
  id_conflict: 409,
  token_expired: 410,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** An error whose code, message and field are sent to the client. */
export class ApiError extends Error {
  constructor(code, message, { field, retryAfterSeconds } = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_CODE[code] ?? 422;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns `record`, or throws not_found when it is undefined. */
export function assertFound(record, entityName, id) {
  if (!record) {
    throw new ApiError('not_found', `${entityName} ${id} does not exist`);
  }
  return record;
}
