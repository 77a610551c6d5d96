import OpenApiValidator from 'express-openapi-validator';
import {
  isDatabaseUnavailableError,
  isInvalidValueError,
  isMissingParentError,
} from '../database/errors.js';
import { ApiError } from '../errors.js';

const RANGE_KEYWORDS = /^(minimum|maximum)\./;

function translateSchemaError({ errors: [violation], message }) {
  const [, location, field] = violation.path.split('/');
  if (location === 'params') {
    return new ApiError('not_found', `Path parameter ${field} is not a lower-case UUID`);
  }
  const isOutOfRange = field === 'valueC' && RANGE_KEYWORDS.test(violation.errorCode);
  const code = isOutOfRange ? 'temperature_out_of_range' : 'validation_failed';
  return new ApiError(code, message, { field });
}

/** Translates a 4xx error of Express, a body parser or the validator. */
function translateClientError(error) {
  if (error instanceof OpenApiValidator.error.BadRequest) {
    return translateSchemaError(error);
  }
  switch (error.status) {
    case 401:
      return new ApiError('invalid_token', 'The access token is missing, invalid or expired');
    case 404:
    case 405:
      return new ApiError('not_found', 'No route has this method and path');
    case 413:
      return new ApiError('payload_too_large', 'The request body exceeds the size limit');
    default:
      return new ApiError('malformed_request', 'The request or its body cannot be parsed');
  }
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status >= 400 && error.status < 500) return translateClientError(error);
  if (isInvalidValueError(error)) {
    return new ApiError('validation_failed', 'A value is outside the range that can be stored');
  }
  if (isMissingParentError(error)) {
    return new ApiError('not_found', 'A record that the request refers to has been deleted');
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'An unexpected error occurred');
}

export function sendJsonError(response, { code, message, field }) {
  response.json({ code, message, field });
}

/** Returns error middleware that sets the status and leaves the body to `sendError`. */
export function createErrorHandler(logger, sendError) {
  return function handleError(error, request, response, _next) {
    const apiError = toApiError(error);
    if (apiError.status >= 500) {
      logger.error({ error, operationId: request.openapi?.schema.operationId }, 'Request failed');
    }
    if (apiError.retryAfterSeconds) {
      response.set('Retry-After', String(apiError.retryAfterSeconds));
    }
    sendError(response.status(apiError.status), apiError);
  };
}
