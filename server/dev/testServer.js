// A disposable server for the app's tests, run as a child process on free loopback ports:
//   node dev/testServer.js [--mysql] [--manual-jobs] [--app-link-url URL]
// It reports { apiUrl, controlUrl } as one line of JSON, and by IPC when forked. It stops, and drops
// its database, on SIGTERM, SIGINT or the parent's disconnect. controlApp.js has the control API.
import { randomBytes } from 'node:crypto';
import { createServer } from 'node:http';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { listen } from '../src/http/httpServer.js';
import { createLogger } from '../src/logger.js';
import { createControlApp } from './controlApp.js';
import { dropDatabase, getDatabaseUrl, openMysqlStorage } from './databases.js';
import { startLocalServer } from './localServer.js';
import { createMemoryStorage } from './memory/memoryStorage.js';
import { startSmtpSink } from './smtpSink.js';

const JOB_INTERVAL_MS = 300;

const { values: options } = parseArgs({
  options: {
    mysql: { type: 'boolean' },
    'manual-jobs': { type: 'boolean' },
    'app-link-url': { type: 'string', default: 'thermoroll://' },
  },
});

/** Returns a clock that keeps running from the instant it is set to. */
function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (instant) => void (offsetMs = new Date(instant).getTime() - Date.now()),
  };
}

const logger = createLogger('error', process.stderr);
const databaseName = `thermoroll_test_${randomBytes(4).toString('hex')}`;
const storage = options.mysql
  ? await openMysqlStorage(getDatabaseUrl(databaseName), logger)
  : createMemoryStorage();
const smtpSink = await startSmtpSink();
const config = {
  smtpUrl: smtpSink.url,
  appLinkUrl: options['app-link-url'],
  jwtSecret: randomBytes(32).toString('hex'),
  validateResponses: true,
};
const clock = createAdjustableClock();
const localServer = await startLocalServer({ storage, clock, logger, config });

// Runs are serialised, so that a control request also waits for the jobs of a background run.
const runExclusively = pLimit(1);
const runDueJobs = () => runExclusively(localServer.jobWorker.runDueJobs);
const jobTimer = setInterval(() => {
  if (!options['manual-jobs'] && runExclusively.activeCount === 0) runDueJobs();
}, JOB_INTERVAL_MS);

function shutDown() {
  clearInterval(jobTimer);
  runExclusively(async () => {
    await storage.close();
    if (options.mysql) await dropDatabase(databaseName);
    process.exit(0);
  });
}

['SIGTERM', 'SIGINT', 'disconnect'].forEach((eventName) => process.on(eventName, shutDown));

const controlServer = createServer(createControlApp({ localServer, smtpSink, runDueJobs }));
const controlPort = await listen(controlServer, '127.0.0.1', 0);
const addresses = { apiUrl: localServer.url, controlUrl: `http://127.0.0.1:${controlPort}` };
console.log(JSON.stringify(addresses));
process.send?.(addresses);
