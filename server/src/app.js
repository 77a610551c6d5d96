import { fileURLToPath } from 'node:url';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createAuthentication } from './auth/authentication.js';
import { createErrorHandler, sendJsonError } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createValidation, parseQuery } from './http/validation.js';
import { addPageRoutes } from './pages/pageRoutes.js';
import { createRouter } from './routes.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../public', import.meta.url));

const HELMET_OPTIONS = {
  // Forms must also submit over plain HTTP, on a local network.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  // Webmail loads the logo from another origin.
  crossOriginResourcePolicy: false,
};

function createCors(origins) {
  return cors({ origin: origins, exposedHeaders: ['Date', 'Retry-After'], maxAge: 7200 });
}

function createCommonHeaders(clock) {
  return function setCommonHeaders(request, response, next) {
    // The app derives its clock offset from the Date header.
    response.setHeader('Date', clock.now().toUTCString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  };
}

/**
 * Builds the Express app from `dependencies`: config, repositories, runInTransaction,
 * createRateLimiter, clock and logger.
 */
export function createApp(dependencies) {
  const { config, clock, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('query parser', parseQuery);
  app.set('etag', false);

  app.use(createRequestLogger(logger), helmet(HELMET_OPTIONS), compression());
  if (config.corsOrigins.length > 0) {
    app.use(createCors(config.corsOrigins));
  }
  app.use('/static', express.static(PUBLIC_DIRECTORY, { maxAge: '1h' }));
  app.use(createCommonHeaders(clock), createAuthentication(dependencies), createValidation(config));
  app.use(createRouter(dependencies));
  // Not in the router, which an earlier error would skip along with the pages' error handlers.
  addPageRoutes(app, dependencies);
  app.use(createErrorHandler(logger, sendJsonError));
  return app;
}
