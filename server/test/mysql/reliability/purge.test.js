import { beforeEach, describe, expect, it } from 'vitest';
import { createUniqueEmail } from '../../../dev/scenario.js';
import { DAY_MS } from '../../../src/dates.js';
import { purgeExpiredRecords } from '../../../src/jobs/purge.js';
import { startServerProcess, waitUntil } from '../../support/reliability/serverProcess.js';
import { useTestServer } from '../../support/testServer.js';

const TOKEN_TABLES = ['refresh_tokens', 'password_resets', 'registration_requests', 'invitations'];

const server = useTestServer();
let chief;

/** Returns the number of stored token hashes in each of TOKEN_TABLES. */
function countTokens() {
  return Promise.all(
    TOKEN_TABLES.map(async (tableName) => {
      const { tokenCount } = await server
        .database(tableName)
        .count({ tokenCount: 'token_hash' })
        .first();
      return tokenCount;
    }),
  );
}

const listJobStatuses = () => server.database('jobs').pluck('status');

beforeEach(async () => {
  // To a server process, which uses the real time, these records are then older than any lifetime.
  server.clock.set(Date.now() - 100 * DAY_MS);
  for (const tableName of TOKEN_TABLES) await server.database(tableName).delete();
  ({ chief } = (await server.createOrganisation()).people);
  const { email, password } = chief;
  const invitation = { name: 'Mei Lin', email: createUniqueEmail(), role: 'member' };
  const registration = {
    orgName: 'Hill School',
    orgType: 'school',
    applicantName: 'Ana Silva',
    email: createUniqueEmail(),
    password,
    timezone: 'UTC',
  };
  await server.anonymous.post('/auth/login', { email, password }).expect(200);
  await server.anonymous.post('/auth/forgot', { email }).expect(202);
  await server.anonymous.post('/auth/register-request', registration).expect(202);
  await server.as(chief).post('/invitations', invitation).expect(201);
  await server.runDueJobs();
});

describe('the purge', () => {
  it('keeps valid tokens and recent jobs', async () => {
    await purgeExpiredRecords(server.dependencies);

    expect(await countTokens()).toEqual([1, 1, 1, 1]);
    expect(await listJobStatuses()).toEqual(['done', 'done', 'done']);
  });

  it('keeps an old job that is still queued', async () => {
    await server.anonymous.post('/auth/forgot', { email: chief.email }).expect(202);
    server.clock.advance(30 * DAY_MS);
    await purgeExpiredRecords(server.dependencies);

    expect(await listJobStatuses()).toEqual(['queued']);
  });

  it('removes expired tokens and finished jobs when the server starts', async () => {
    await startServerProcess(server);

    await waitUntil(async () => expect(await listJobStatuses()).toEqual([]));
    expect(await countTokens()).toEqual([0, 0, 0, 0]);
  });
});
