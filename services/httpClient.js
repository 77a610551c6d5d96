import { create } from 'axios';

import { ApiError, createNetworkError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_CLOCK_SAMPLE_LATENCY_MS = 5_000;
// The Date header is truncated to whole seconds.
const DATE_HEADER_MEAN_ERROR_MS = 500;
const BODYLESS_STATUSES = [202, 204];

// A captive portal or proxy can answer with any status, but not with the API's JSON.
const isApiResponse = ({ status, data }) => {
  if (BODYLESS_STATUSES.includes(status)) return true;
  if (typeof data !== 'object' || data === null) return false;
  return status < 300 || typeof data.code === 'string';
};

/**
 * Returns a function that sends one request and resolves with the response body, or rejects with
 * an ApiError. `onClockOffset` receives the server's time minus the phone's, in milliseconds.
 */
export const createRequestSender = ({ apiUrl, httpAdapter, onClockOffset }) => {
  const http = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  const reportClockOffset = (response, startedAtMs) => {
    const serverTimeMs = Date.parse(response.headers.date);
    const latencyMs = Date.now() - startedAtMs;
    if (Number.isNaN(serverTimeMs) || latencyMs > MAX_CLOCK_SAMPLE_LATENCY_MS) return;
    onClockOffset(serverTimeMs + DATE_HEADER_MEAN_ERROR_MS - Date.now());
  };

  return async (config) => {
    const startedAtMs = Date.now();
    const response = await http.request(config).catch((error) => {
      throw createNetworkError(error.message);
    });
    if (!isApiResponse(response)) {
      throw createNetworkError(`Response with status ${response.status} is not from the API`);
    }
    reportClockOffset(response, startedAtMs);
    if (response.status >= 300) throw new ApiError({ ...response.data, status: response.status });
    return response.data;
  };
};
