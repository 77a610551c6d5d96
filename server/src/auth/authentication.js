import DataLoader from 'dataloader';
import { createAccessTokenCodec } from './accessTokens.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;
const MAX_BATCH_SIZE = 100;

/**
 * Returns middleware that sets `request.caller` when the bearer token belongs to an open session of
 * an active person. The OpenAPI validator then refuses secured operations that have no caller.
 */
export function createAuthentication(dependencies) {
  const accessTokens = createAccessTokenCodec(dependencies);
  const { sessions } = dependencies.repositories;
  // Requests that arrive in one turn of the event loop share a query. Nothing is cached, so a
  // demotion or deactivation applies to the next request.
  const callerLoader = new DataLoader((sessionIds) => sessions.findCallers(sessionIds), {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: MAX_BATCH_SIZE,
  });

  return async function authenticate(request, response, next) {
    const accessToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const sessionId = accessToken && accessTokens.getSessionId(accessToken);
    if (sessionId) {
      request.caller = await callerLoader.load(sessionId);
    }
    next();
  };
}
