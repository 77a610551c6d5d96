import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { getDatabaseUrl, openMysqlStorage } from '../../dev/databases.js';
import { startLocalServer } from '../../dev/localServer.js';
import { createMemoryStorage } from '../../dev/memory/memoryStorage.js';
import { createOrganisation } from '../../dev/scenario.js';
import { getMailLink, startSmtpSink } from '../../dev/smtpSink.js';
import { createAccessTokenCodec } from '../../src/auth/accessTokens.js';
import { createLogger } from '../../src/logger.js';

/** A Wednesday. */
export const TEST_NOW = new Date('2026-03-11T09:00:00.000Z');
const JWT_SECRET = 'a-secret-that-only-the-tests-use';

function createTestClock() {
  let timestamp = TEST_NOW.getTime();
  return {
    now: () => new Date(timestamp),
    set: (instant) => void (timestamp = new Date(instant).getTime()),
    advance: (durationMs) => void (timestamp += durationMs),
  };
}

function createClient(url, getHeaders) {
  const startRequest = (method, path) => supertest(url)[method](path).set(getHeaders());
  return {
    get: (path, query = {}) => startRequest('get', path).query(query),
    post: (path, body) => startRequest('post', path).send(body),
    put: (path, body) => startRequest('put', path).send(body),
    patch: (path, body) => startRequest('patch', path).send(body),
    delete: (path, body) => startRequest('delete', path).send(body),
  };
}

/** Each worker has its own database, so that test files never run each other's jobs. */
function getWorkerDatabaseUrl() {
  const databasePrefix = inject('databasePrefix');
  return databasePrefix && getDatabaseUrl(`${databasePrefix}_${process.env.VITEST_POOL_ID}`);
}

/**
 * Runs the app for the calling test file, on MySQL or in memory as the project selects. The clock,
 * the mailbox, `logLines` and the job queue are reset before each test; other data stays, so each
 * test creates its own organisation. Set TEST_LOG=1 to print the server's log.
 */
export function useTestServer(configOverrides = {}) {
  const clock = createTestClock();
  const logLines = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  });
  let localServer;
  let storage;

  const server = {
    clock,
    logLines,
    createOrganisation: (scenario) => createOrganisation(server.dependencies, scenario),
    runDueJobs: () => localServer.jobWorker.runDueJobs(),
    getMail: (recipient) => server.smtpSink.getMail(recipient),

    /** Runs the due jobs, and returns the link token in the latest email to `recipient`. */
    async receiveLinkToken(recipient) {
      await server.runDueJobs();
      return new URL(getMailLink(server.getMail(recipient).at(-1))).searchParams.get('token');
    },

    getAccessToken({ id: personId, sessionId }) {
      return createAccessTokenCodec(server.dependencies).sign({ personId, sessionId });
    },

    as: (person) =>
      createClient(server.url, () => ({
        Authorization: `Bearer ${server.getAccessToken(person)}`,
      })),
    withToken: (token) => createClient(server.url, () => ({ Authorization: `Bearer ${token}` })),
  };

  beforeAll(async () => {
    const databaseUrl = getWorkerDatabaseUrl();
    storage = databaseUrl ? await openMysqlStorage(databaseUrl, logger) : createMemoryStorage();
    const smtpSink = await startSmtpSink();
    const config = {
      smtpUrl: smtpSink.url,
      jwtSecret: JWT_SECRET,
      validateResponses: true,
      ...configOverrides,
    };
    localServer = await startLocalServer({ storage, clock, logger, config });
    const { url, dependencies } = localServer;
    const anonymous = createClient(url, () => ({}));
    Object.assign(server, { url, dependencies, anonymous, smtpSink, databaseUrl });
    server.database = storage.database;
  });

  beforeEach(async () => {
    clock.set(TEST_NOW);
    server.smtpSink.reset();
    logLines.length = 0;
    storage.tables?.jobs.splice(0);
    await storage.database?.('jobs').delete();
  });

  afterAll(async () => {
    await localServer?.close();
    await server.smtpSink?.close();
    await storage?.close();
  });

  return server;
}
