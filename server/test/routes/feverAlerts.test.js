import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/dates.js';
import {
  createSchool,
  editReading,
  recordProxyReading,
  recordReading,
  updatePerson,
  YESTERDAY,
} from '../support/readings.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const FEVER = { valueC: 38.4 };

async function runJobsAfter(delayMs) {
  server.clock.advance(delayMs);
  await server.runDueJobs();
}

function listRecipientKeys(people) {
  return Object.keys(people)
    .filter((key) => server.getMail(people[key].email).length > 0)
    .sort();
}

describe('fever alerts', () => {
  it("emails the group's administrators and the chief administrators after 2 minutes", async () => {
    const { people } = await createSchool(server);
    await recordReading(server, people.mei, FEVER);

    await runJobsAfter(2 * MINUTE_MS - 1);
    expect(listRecipientKeys(people)).toEqual([]);
    await runJobsAfter(1);
    expect(listRecipientKeys(people)).toEqual(['admin', 'chief']);
  });

  it('names the group, but no person or value', async () => {
    const { people } = await createSchool(server);
    await recordReading(server, people.mei, FEVER);

    await runJobsAfter(2 * MINUTE_MS);

    const [{ subject, text, html }] = server.getMail(people.admin.email);
    expect(subject).toBe('Fever recorded in Class A');
    expect(text + html).not.toMatch(/Mei Lin|38\.4/);
  });

  it("covers the group's fevers of those 2 minutes with one email", async () => {
    const { people } = await createSchool(server);
    await recordReading(server, people.mei, FEVER);
    await runJobsAfter(MINUTE_MS);
    await recordReading(server, people.ana, FEVER);

    await runJobsAfter(MINUTE_MS);
    await runJobsAfter(5 * MINUTE_MS);

    expect(server.getMail(people.admin.email)).toMatchObject([
      { text: expect.stringContaining('2 people') },
    ]);
  });

  it("sends another email for a later person's fever", async () => {
    const { people } = await createSchool(server);

    for (const person of [people.mei, people.ana]) {
      await recordReading(server, person, FEVER);
      await runJobsAfter(2 * MINUTE_MS);
    }

    expect(server.getMail(people.admin.email)).toHaveLength(2);
  });

  it("reports only a person's first fever of each day", async () => {
    const { people } = await createSchool(server);

    for (const delayMs of [2 * MINUTE_MS, DAY_MS, 2 * MINUTE_MS]) {
      await recordReading(server, people.mei, FEVER);
      await runJobsAfter(delayMs);
    }

    expect(server.getMail(people.admin.email)).toHaveLength(2);
  });

  it('leaves out the administrator who entered the fever', async () => {
    const { people } = await createSchool(server);
    await recordProxyReading(server, people.admin, people.mei, FEVER);

    await runJobsAfter(2 * MINUTE_MS);

    expect(listRecipientKeys(people)).toEqual(['chief']);
  });

  it('includes that administrator when the email also covers a fever entered by someone else', async () => {
    const { people } = await createSchool(server);
    await recordProxyReading(server, people.admin, people.mei, FEVER);
    await recordReading(server, people.ana, FEVER);

    await runJobsAfter(2 * MINUTE_MS);

    expect(listRecipientKeys(people)).toEqual(['admin', 'chief']);
  });

  it.each([{ feverAlertsEnabled: false }, { status: 'deactivated' }])(
    'leaves out an administrator with %j',
    async (changes) => {
      const { people } = await createSchool(server);
      await recordReading(server, people.mei, FEVER);
      await updatePerson(server, people.admin, changes);

      await runJobsAfter(2 * MINUTE_MS);

      expect(listRecipientKeys(people)).toEqual(['chief']);
    },
  );

  it('leaves out an administrator without a sign-in', async () => {
    const { people } = await createSchool(server, {
      people: { admin: { role: 'groupAdmin', group: 'a', hasAccount: false } },
    });
    await recordReading(server, people.mei, FEVER);

    await runJobsAfter(2 * MINUTE_MS);

    expect(listRecipientKeys(people)).toEqual(['chief']);
  });

  it('follows a person who changes group during the delay', async () => {
    const { people, groups } = await createSchool(server);
    await recordReading(server, people.mei, FEVER);
    await updatePerson(server, people.mei, { groupId: groups.b.id });

    await runJobsAfter(2 * MINUTE_MS);

    expect(listRecipientKeys(people)).toEqual(['chief', 'otherAdmin']);
  });

  it('emails the chief administrators about a person without a group', async () => {
    const { people } = await createSchool(server, { people: { cook: {} } });
    await recordReading(server, people.cook, FEVER);

    await runJobsAfter(2 * MINUTE_MS);

    expect(listRecipientKeys(people)).toEqual(['chief']);
  });

  it('sends nothing for a normal reading or a fever dated yesterday', async () => {
    const { people } = await createSchool(server);
    await recordReading(server, people.ana);
    await recordReading(server, people.mei, { ...FEVER, measuredAt: `${YESTERDAY}T08:00:00Z` });

    await runJobsAfter(2 * MINUTE_MS);

    expect(listRecipientKeys(people)).toEqual([]);
  });

  it('sends nothing for a fever corrected during the delay, and reports a later one', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei, FEVER);
    await editReading(server, people.mei, reading, { valueC: 36.4 });
    await runJobsAfter(2 * MINUTE_MS);
    expect(listRecipientKeys(people)).toEqual([]);

    await editReading(server, people.mei, reading, FEVER);
    await runJobsAfter(2 * MINUTE_MS);

    expect(listRecipientKeys(people)).toEqual(['admin', 'chief']);
  });
});
