import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createReadingInput } from '../../support/readings.js';
import { useTestServer } from '../../support/testServer.js';

const HEALTH_DATA = { valueC: 38.7, note: 'Dizzy since breakfast', symptoms: ['diarrhoea'] };

const server = useTestServer();
let mei;

beforeEach(async () => {
  ({ mei } = (await server.createOrganisation({ people: { mei: { name: 'Mei Lin' } } })).people);
});

function postReading(fields) {
  return server
    .as(mei)
    .post('/readings', { ...createReadingInput(server), ...HEALTH_DATA, ...fields });
}

/** `expectedText` proves that the event was logged at all. */
async function expectCleanLog(expectedText, secrets = []) {
  const getLog = () => server.logLines.join('');
  await expect.poll(getLog).toContain(expectedText);
  const personalValues = [mei.name, mei.email, mei.password, server.getAccessToken(mei)];
  for (const value of [...Object.values(HEALTH_DATA), ...personalValues, ...secrets]) {
    expect(getLog()).not.toContain(String(value));
  }
}

describe('the log', () => {
  it('omits passwords and session tokens', async () => {
    const { email, password } = mei;
    const { body: tokens } = await server.anonymous.post('/auth/login', { email, password });
    await server.withToken(tokens.accessToken).get('/me').expect(200);
    await server.anonymous.post('/auth/refresh', { refreshToken: tokens.refreshToken }).expect(200);

    await expectCleanLog('/auth/refresh', Object.values(tokens));
  });

  it('omits the token in a link', async () => {
    await server.anonymous.post('/auth/forgot', { email: mei.email }).expect(202);
    const token = await server.receiveLinkToken(mei.email);
    await server.anonymous.get('/links/password-reset', { token }).expect(200);

    await expectCleanLog('/links/password-reset', [token]);
  });

  it('omits accepted and refused readings, and search text', async () => {
    await postReading().expect(201);
    await postReading({ method: 'guess' }).expect(422);
    await server.as(mei).get('/readings', { search: 'Lin-00417' }).expect(200);

    await expectCleanLog('"GET"', ['Lin-00417']);
  });

  it('omits a body that cannot be parsed', async () => {
    await server.anonymous
      .post('/auth/login')
      .type('json')
      .send(`{"password":${mei.password}}`)
      .expect(400);

    await expectCleanLog('/auth/login');
  });

  it('omits the values of a failed SQL statement', async () => {
    await server.database.schema.renameTable('readings', 'hidden_readings');
    onTestFinished(() => server.database.schema.renameTable('hidden_readings', 'readings'));
    await postReading().expect(500);

    await expectCleanLog('ER_NO_SUCH_TABLE');
  });

  it('omits the recipient of a refused email', async () => {
    server.smtpSink.setRefusalCode(550);
    await server.anonymous.post('/auth/forgot', { email: mei.email }).expect(202);
    await server.runDueJobs();

    await expectCleanLog('Job failed');
  });
});
