import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/dates.js';
import { createSchool, getRoster, putAbsence, recordReading } from '../support/readings.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function remindGroup(administrator, group) {
  return (await server.as(administrator).post(`/groups/${group.id}/remind`).expect(200)).body;
}

async function getRemindedAt(person) {
  return (await server.as(person).get('/me/status').expect(200)).body.remindedAt;
}

describe('POST /groups/:id/remind', () => {
  it('emails only the unmeasured people of the roster', async () => {
    const { people, groups } = await createSchool(server);
    await recordReading(server, people.ana);
    await putAbsence(server, people.admin, people.ben);

    await remindGroup(people.admin, groups.a);
    await server.runDueJobs();

    const recipients = Object.values(people).filter(
      ({ email }) => server.getMail(email).length > 0,
    );
    expect(recipients).toEqual([people.mei]);
    expect(server.getMail(people.mei.email)[0].text).toContain('no temperature for Mei Lin today');
  });

  it('says how many people were reminded and how many have no email', async () => {
    const { people, groups } = await createSchool(server, {
      people: { pupil: { group: 'a', hasAccount: false, email: null } },
    });

    expect(await remindGroup(people.admin, groups.a)).toEqual({
      remindedCount: 3,
      noEmailCount: 1,
      recentlyRemindedCount: 0,
    });
  });

  it('does not send a person without a sign-in to the app', async () => {
    const { people, groups } = await createSchool(server, {
      people: { pupil: { group: 'a', hasAccount: false } },
    });

    await remindGroup(people.admin, groups.a);
    await server.runDueJobs();

    expect(server.getMail(people.pupil.email)[0].text).not.toContain('Open Thermoroll');
  });

  it('reminds each person at most once in 30 minutes', async () => {
    const { people, groups } = await createSchool(server);
    await remindGroup(people.admin, groups.a);

    server.clock.advance(29 * MINUTE_MS);
    expect(await remindGroup(people.chief, groups.a)).toMatchObject({
      remindedCount: 0,
      recentlyRemindedCount: 3,
    });
    server.clock.advance(MINUTE_MS);
    expect(await remindGroup(people.chief, groups.a)).toMatchObject({ remindedCount: 3 });
  });

  it('sends one email when two administrators remind at once', async () => {
    const { people, groups } = await createSchool(server);

    await Promise.all([remindGroup(people.admin, groups.a), remindGroup(people.chief, groups.a)]);
    await server.runDueJobs();

    expect(server.getMail(people.mei.email)).toHaveLength(1);
  });

  it('reminds nobody on a day without a check', async () => {
    const { people, groups } = await createSchool(server, {
      groups: { a: { measurementWeekdays: [1] } },
    });

    expect(await remindGroup(people.admin, groups.a)).toEqual({
      remindedCount: 0,
      noEmailCount: 0,
      recentlyRemindedCount: 0,
    });
  });

  it('drops a queued email once the person has measured', async () => {
    const { people, groups } = await createSchool(server);
    await remindGroup(people.admin, groups.a);

    await recordReading(server, people.mei);
    await server.runDueJobs();

    expect(server.getMail(people.mei.email)).toEqual([]);
  });

  it('drops an email that is still queued the next day', async () => {
    const { people, groups } = await createSchool(server);
    await remindGroup(people.admin, groups.a);

    server.clock.advance(DAY_MS);
    await server.runDueJobs();

    expect(server.getMail(people.mei.email)).toEqual([]);
  });

  it('shows the time of the reminder to the person and on the roster, that day only', async () => {
    const { people, groups } = await createSchool(server);
    const remindedAt = server.clock.now().toISOString();

    await remindGroup(people.admin, groups.a);

    expect(await getRemindedAt(people.mei)).toBe(remindedAt);
    expect((await getRoster(server, people.admin, groups.a)).people[0].remindedAt).toBe(remindedAt);
    server.clock.advance(DAY_MS);
    expect(await getRemindedAt(people.mei)).toBeNull();
  });

  it.each(['mei', 'otherAdmin'])('refuses %s, who does not manage the group', async (key) => {
    const { people, groups } = await createSchool(server);

    await server.as(people[key]).post(`/groups/${groups.a.id}/remind`).expect(403);
  });
});
