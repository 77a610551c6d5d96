import { hash, randomBytes } from 'node:crypto';
import { ApiError } from '../errors.js';

const TOKEN_BYTE_COUNT = 32;

/** Returns the SHA-256 hex digest under which `token` is stored. */
export function hashToken(token) {
  return hash('sha256', token);
}

/** Creates a link or refresh token. Only `tokenHash` may be stored. */
export function createToken() {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}

export function createTokenExpiredError() {
  return new ApiError('token_expired', 'The link token is unknown, used, voided or expired');
}
