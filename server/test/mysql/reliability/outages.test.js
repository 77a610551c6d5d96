import { once } from 'node:events';
import { request as startRequest } from 'node:http';
import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { createReadingInput } from '../../support/readings.js';
import { startServerProcess, waitUntil } from '../../support/reliability/serverProcess.js';
import { startTcpProxy } from '../../support/reliability/tcpProxy.js';
import { useTestServer } from '../../support/testServer.js';

const WRITER_COUNT = 4;

const server = useTestServer();
let chief;
let authorization;

beforeEach(async () => {
  server.clock.set(new Date());
  ({ chief } = (await server.createOrganisation()).people);
  authorization = { Authorization: `Bearer ${server.getAccessToken(chief)}` };
});

/** Posts readings as phones do: each one is sent again until the server acknowledges it. */
function startWriteStream(url) {
  const stream = { acknowledgedIds: [], failures: [] };
  let isStopped = false;

  async function sendReading(reading) {
    const result = await supertest(url)
      .post('/readings')
      .set(authorization)
      .send(reading)
      .then(
        (response) => (response.ok ? 'acknowledged' : response.status),
        () => 'connection',
      );
    if (result === 'acknowledged') return;
    stream.failures.push(result);
    throw new Error(`POST /readings failed: ${result}`);
  }

  async function runWriter() {
    while (!isStopped) {
      const reading = createReadingInput(server);
      await waitUntil(() => sendReading(reading));
      stream.acknowledgedIds.push(reading.id);
    }
  }

  const writers = Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
  return Object.assign(stream, {
    waitForWrites(writeCount) {
      const expectedCount = stream.acknowledgedIds.length + writeCount;
      return waitUntil(() => expect(stream.acknowledgedIds.length).toBeGreaterThan(expectedCount));
    },
    stop() {
      isStopped = true;
      return writers;
    },
  });
}

/** Starts a server and a write stream, with SMTP down and one password reset email queued. */
async function startScenario() {
  const mysqlProxy = await startTcpProxy(server.databaseUrl);
  const smtpProxy = await startTcpProxy(server.smtpSink.url);
  const instance = await startServerProcess(server, {
    DATABASE_URL: mysqlProxy.url,
    SMTP_URL: smtpProxy.url,
  });
  const stream = startWriteStream(instance.url);
  await stream.waitForWrites(20);
  smtpProxy.stop();
  await supertest(instance.url).post('/auth/forgot').send({ email: chief.email }).expect(202);
  await waitUntil(() => expect(instance.getOutput()).toContain('Job will be retried'));
  return { mysqlProxy, smtpProxy, instance, stream };
}

async function expectRecovery({ smtpProxy, stream }) {
  await stream.waitForWrites(20);
  await stream.stop();
  const storedIds = await server.database('readings').where({ person_id: chief.id }).pluck('id');
  expect(storedIds.sort()).toEqual(stream.acknowledgedIds.sort());

  await smtpProxy.start();
  // Skips the remaining backoff, and the lease of an attempt that the outage interrupted.
  await server.database('jobs').update({ run_at: server.clock.now(), lease_expires_at: null });
  await waitUntil(() => expect(server.getMail(chief.email)).not.toEqual([]));
}

describe('during a stream of writes', () => {
  it('loses no reading and no mail when the server is killed', async () => {
    const scenario = await startScenario();
    await scenario.instance.stop('SIGKILL');
    await scenario.instance.start();

    await expectRecovery(scenario);
    expect(new Set(scenario.stream.failures)).toEqual(new Set(['connection']));
  });

  it('answers 503 while MySQL restarts, and then recovers by itself', async () => {
    const scenario = await startScenario();
    const { mysqlProxy, instance, stream } = scenario;
    mysqlProxy.stop();
    await waitUntil(() => expect(stream.failures.length).toBeGreaterThan(2 * WRITER_COUNT));
    await supertest(instance.url).get('/health').expect(503);
    await mysqlProxy.start();

    await expectRecovery(scenario);
    expect(new Set(stream.failures)).toEqual(new Set([503]));
  });

  it('refuses no reading while SMTP is down, and sends the mail afterwards', async () => {
    const scenario = await startScenario();

    await expectRecovery(scenario);
    expect(scenario.stream.failures).toEqual([]);
  });
});

describe('SIGTERM', () => {
  it('finishes the request in flight, refuses new ones and exits with code 0', async () => {
    const instance = await startServerProcess(server);
    const headers = {
      ...authorization,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    };
    const request = startRequest(`${instance.url}/readings`, { method: 'POST', headers });
    await once(request, 'continue');

    const exitCode = instance.stop('SIGTERM');
    await waitUntil(() => expect(fetch(`${instance.url}/health`)).rejects.toThrow());
    const [response] = await once(
      request.end(JSON.stringify(createReadingInput(server))),
      'response',
    );

    expect(response.resume().statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });
});
