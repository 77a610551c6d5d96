import pinoHttp from 'pino-http';

/** Logs one line per request. Query strings, headers and bodies hold secrets and are left out. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request) => ({ method: request.method, path: request.path }),
      res: (response) => ({ statusCode: response.statusCode }),
      err: () => undefined,
    },
  });
}
