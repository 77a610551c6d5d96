/** Logs one line per request. Query strings, headers and bodies hold secrets and are left out. */
export function createRequestLogger(logger) {
  return function logRequest({ method, path }, response, next) {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const message = response.writableFinished ? 'Request completed' : 'Request aborted';
      logger.info({ method, path, statusCode: response.statusCode, durationMs }, message);
    });
    next();
  };
}
