import { createServer } from 'node:http';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { readConfig } from './config.js';
import { createMysqlStorage } from './database/mysqlStorage.js';
import { closeServer, listen } from './http/httpServer.js';
import { createJobWorker } from './jobs/jobWorker.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/mailer.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;
// Longer than a load balancer's usual idle timeout, so that it never reuses a closed connection.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

const config = readConfig(process.env);
const logger = createLogger(config.logLevel);
const storage = createMysqlStorage(config.databaseUrl, logger);
const mailer = createMailer(config);
const dependencies = { ...storage, config, mailer, clock: systemClock, logger };

const jobWorker = createJobWorker(dependencies);
const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));

/** Finishes the requests and jobs in flight. A job cut off by the timeout runs again later. */
async function shutDown(signal) {
  logger.info({ signal }, 'Shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([closeServer(server), jobWorker.stop()]);
  mailer.close();
  await storage.close();
}

// Node would print the error unredacted, and a MySQL error includes its statement's values.
process.on('uncaughtException', (error) => {
  logger.fatal({ error }, 'Uncaught exception');
  process.exit(1);
});
process.once('SIGTERM', shutDown);
process.once('SIGINT', shutDown);

const port = await listen(server, config.host, config.port);
jobWorker.start();
logger.info({ host: config.host, port }, 'Listening');
