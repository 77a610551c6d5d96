import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../dates.js';
import { createAccessTokenCodec } from './accessTokens.js';
import { createToken } from './tokens.js';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;

export function createTokenIssuer(dependencies) {
  const { clock } = dependencies;
  const accessTokens = createAccessTokenCodec(dependencies);

  /** Returns a token pair. `parentId` is the refresh token that was exchanged for it. */
  async function issueTokens(transaction, { personId, sessionId, parentId }) {
    const now = clock.now();
    const { token, tokenHash } = createToken();
    await transaction.sessions.insertRefreshToken({
      id: randomUUID(),
      sessionId,
      parentId,
      tokenHash,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
      createdAt: now,
    });
    return { accessToken: accessTokens.sign({ personId, sessionId }), refreshToken: token };
  }

  /** Opens a session for `account` and returns its first token pair. */
  async function startSession(transaction, account) {
    const now = clock.now();
    const sessionId = randomUUID();
    await transaction.sessions.insert({
      id: sessionId,
      accountId: account.id,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
      createdAt: now,
    });
    return issueTokens(transaction, { personId: account.personId, sessionId, parentId: null });
  }

  return { issueTokens, startSession };
}
