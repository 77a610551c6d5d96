export const NETWORK_ERROR = 'network_error';

/** A failed API request. `code` is the server's error code, or `network_error`. */
export class ApiError extends Error {
  constructor({ code, message, field, status }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.status = status;
  }
}

export const createNetworkError = (message) => new ApiError({ code: NETWORK_ERROR, message });

/** Converts an error to a plain object that the Redux store can hold. */
export const serializeError = ({ code, message, field, status }) => ({
  code,
  message,
  field,
  status,
});

/** Whether the server refused a request because its record is gone or outside the caller's scope. */
export const isAccessError = (error) => ['out_of_scope', 'not_found'].includes(error?.code);
