import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export function createAccessTokenCodec({ config, clock }) {
  // jsonwebtoken parses a string secret again on every call.
  const secretKey = createSecretKey(config.jwtSecret, 'utf8');
  const getTimestamp = () => Math.floor(clock.now().getTime() / 1000);

  return {
    sign({ personId, sessionId }) {
      return jwt.sign({ sub: personId, sid: sessionId, iat: getTimestamp() }, secretKey, {
        algorithm: ALGORITHM,
        expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
      });
    },

    /** Returns undefined when `accessToken` is malformed, forged or expired. */
    getSessionId(accessToken) {
      try {
        const options = { algorithms: [ALGORITHM], clockTimestamp: getTimestamp() };
        return jwt.verify(accessToken, secretKey, options).sid;
      } catch {
        return undefined;
      }
    },
  };
}
