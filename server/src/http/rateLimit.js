import { RateLimiterRes } from 'rate-limiter-flexible';
import { hashToken } from '../auth/tokens.js';
import { ApiError } from '../errors.js';

// Keys are emails and IP addresses, so the store receives only their hashes.

function createRateLimitError(limiter, { msBeforeNext }) {
  return new ApiError('rate_limited', `Rate limit ${limiter.keyPrefix} exceeded`, {
    retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
  });
}

/** Counts one event for `key`, and throws rate_limited when that exceeds the limit. */
export async function consumeRateLimit(limiter, key) {
  try {
    await limiter.consume(hashToken(key));
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes
      ? createRateLimitError(limiter, rejection)
      : rejection;
  }
}

/** Throws rate_limited when `key` has reached the limit, without counting an event. */
export async function assertBelowRateLimit(limiter, key) {
  const state = await limiter.get(hashToken(key));
  if (state?.remainingPoints === 0) {
    throw createRateLimitError(limiter, state);
  }
}

/** Counts one event for `key` that has already happened, and so cannot be refused. */
export async function recordRateLimitEvent(limiter, key) {
  await limiter.penalty(hashToken(key));
}

export async function resetRateLimit(limiter, key) {
  await limiter.delete(hashToken(key));
}

/** `request.ip` is undefined once the client has disconnected. */
export function getIpAddress(request) {
  return request.ip ?? 'disconnected';
}
