import pino from 'pino';

/**
 * Reduces an error to fields without personal data. Messages from MySQL and from an SMTP server
 * quote values and addresses, so their codes stand in for them.
 */
function serializeError(error) {
  const quotesValues = Boolean(error.sql || error.sqlState || error.command);
  return {
    type: error.name,
    code: error.code,
    responseCode: error.responseCode,
    message: quotesValues ? undefined : error.message,
    stack: error.stack
      ?.slice(error.stack.indexOf(error.message) + error.message.length)
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
  };
}

/**
 * Creates a JSON logger. Log an error under the key `error`, so that it is redacted. The default
 * destination writes to standard output without blocking requests, and is flushed on exit.
 */
export function createLogger(level, destination = pino.destination({ sync: false })) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
