import { createNetworkError } from './ApiError';
import { createRequestSender } from './httpClient';

const REFRESH_TOKEN_KEY = 'refreshToken';

const isInvalidToken = (error) => error.code === 'invalid_token';

/**
 * Creates the API client, which owns the tokens. A request is bound to the session it started in,
 * so it is never retried with, or delivered to, the next person who signs in.
 */
export const createApiClient = ({ secureStorage, onSessionExpired, ...senderOptions }) => {
  const sendRequest = createRequestSender(senderOptions);
  let currentSession = null;

  const assertCurrent = (session) => {
    if (!session || session !== currentSession) {
      throw createNetworkError('The session ended before the request completed');
    }
  };

  const rotateTokens = async (session) => {
    const data = { refreshToken: session.refreshToken };
    try {
      const tokens = await sendRequest({ method: 'post', url: '/auth/refresh', data });
      assertCurrent(session);
      await secureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
      Object.assign(session, tokens);
    } catch (error) {
      if (isInvalidToken(error) && session === currentSession) onSessionExpired();
      throw error;
    } finally {
      session.refreshPromise = null;
    }
  };

  const refreshTokens = (session) => (session.refreshPromise ??= rotateTokens(session));

  const sendWithToken = async (session, config) => {
    assertCurrent(session);
    const headers = { ...config.headers, Authorization: `Bearer ${session.accessToken}` };
    const body = await sendRequest({ ...config, headers });
    assertCurrent(session);
    return body;
  };

  const sendAuthenticatedRequest = async (config) => {
    const session = currentSession;
    assertCurrent(session);
    if (!session.accessToken) await refreshTokens(session);
    const usedAccessToken = session.accessToken;
    try {
      return await sendWithToken(session, config);
    } catch (error) {
      if (!isInvalidToken(error)) throw error;
      assertCurrent(session);
      if (session.accessToken === usedAccessToken) await refreshTokens(session);
      return sendWithToken(session, config);
    }
  };

  return {
    /** Sends an axios request config, with the bearer token unless `isPublic` is set. */
    sendRequest: ({ isPublic, ...config }) =>
      isPublic ? sendRequest(config) : sendAuthenticatedRequest(config),

    /** Resumes the stored session, and resolves with whether there is one. */
    async restoreSession() {
      const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
      currentSession = refreshToken ? { refreshToken } : null;
      return currentSession !== null;
    },

    /** @param {import('./apiTypes').components['schemas']['TokenPair']} tokens */
    async startSession(tokens) {
      await secureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
      currentSession = { ...tokens };
    },

    async endSession() {
      const session = currentSession;
      currentSession = null;
      if (session) {
        const data = { refreshToken: session.refreshToken };
        // Signing out must work offline; an unrevoked token expires on the server.
        sendRequest({ method: 'post', url: '/auth/logout', data }).catch(() => {});
      }
      await secureStorage.removeItem(REFRESH_TOKEN_KEY);
    },
  };
};
