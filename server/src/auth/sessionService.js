import { addMilliseconds } from '../dates.js';
import { ApiError } from '../errors.js';
import { createCredentialChecker, lockCheckedAccount } from './credentialChecker.js';
import { createTokenIssuer, SESSION_LIFETIME_MS } from './tokenIssuer.js';
import { hashToken } from './tokens.js';

/**
 * A refresh token can be exchanged again while the response may have been lost. Once its successor
 * has been used, or another successor of its parent, two clients hold the same session.
 */
async function isSuperseded(transaction, { id, parentId }) {
  const usedIds = await transaction.sessions.findUsedSuccessorIds(parentId ? [id, parentId] : [id]);
  return usedIds.some((usedId) => usedId !== id);
}

export function createSessionService(dependencies) {
  const { repositories, runInTransaction, clock } = dependencies;
  const credentialChecker = createCredentialChecker(dependencies);
  const tokenIssuer = createTokenIssuer(dependencies);

  /** Returns the next token pair, or undefined when the session is closed or has to be. */
  async function rotateTokens(transaction, refreshToken) {
    const now = clock.now();
    const { sessionId } = refreshToken;
    // The update also locks the session, so that its tokens are exchanged one at a time.
    const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
    await transaction.sessions.update(sessionId, { expiresAt });
    const [caller] = await transaction.sessions.findCallers([sessionId]);
    if (!caller || (await isSuperseded(transaction, refreshToken))) {
      await transaction.sessions.deleteById(sessionId);
      return undefined;
    }
    await transaction.sessions.markRefreshTokenUsed(refreshToken.id, now);
    const { personId } = caller;
    return tokenIssuer.issueTokens(transaction, { personId, sessionId, parentId: refreshToken.id });
  }

  return {
    async login(credentials) {
      const account = await credentialChecker.checkCredentials(credentials);
      if (account.status !== 'active') {
        throw new ApiError('account_deactivated', 'The account is deactivated');
      }
      return runInTransaction(async (transaction) => {
        await lockCheckedAccount(transaction, account);
        return tokenIssuer.startSession(transaction, account);
      });
    },

    async refreshTokens(token) {
      const refreshToken = await repositories.sessions.findRefreshToken(hashToken(token));
      const tokenPair =
        refreshToken?.expiresAt > clock.now() &&
        (await runInTransaction((transaction) => rotateTokens(transaction, refreshToken)));
      if (!tokenPair) {
        throw new ApiError('invalid_token', 'refreshToken is unknown, expired or revoked');
      }
      return tokenPair;
    },

    async logout(token) {
      const refreshToken = await repositories.sessions.findRefreshToken(hashToken(token));
      if (refreshToken) {
        await repositories.sessions.deleteById(refreshToken.sessionId);
      }
    },
  };
}
