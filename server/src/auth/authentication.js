import { createAccessTokenCodec } from './accessTokens.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/**
 * Returns middleware that sets `request.caller` when the bearer token belongs to an open session of
 * an active person. The OpenAPI validator then refuses secured operations that have no caller.
 */
export function createAuthentication(dependencies) {
  const accessTokens = createAccessTokenCodec(dependencies);
  const { sessions } = dependencies.repositories;

  return async function authenticate(request, response, next) {
    const accessToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const sessionId = accessToken && accessTokens.getSessionId(accessToken);
    if (sessionId) {
      request.caller = await sessions.findCaller(sessionId);
    }
    next();
  };
}
