import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createSchool,
  getRoster,
  putAbsence,
  recordProxyReading,
  recordReading,
  TODAY,
  updatePerson,
  YESTERDAY,
} from '../../support/readings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();
const SUNDAY_NOON = '2026-03-15T12:00Z';
const WEEKDAY_GROUPS = { a: { measurementWeekdays: [1, 2, 3, 4, 5] } };

function findEntry(roster, person) {
  return roster.people.find(({ id }) => id === person.id);
}

describe('GET /roster', () => {
  it("lists the group's active people by name, without its administrator", async () => {
    const { people, groups } = await createSchool(server, {
      people: {
        invited: { group: 'a', status: 'invited' },
        former: { group: 'a', status: 'deactivated' },
        pupil: { name: 'cleo Park', group: 'a', hasAccount: false, email: null },
      },
    });

    const roster = await getRoster(server, people.admin, groups.a);

    expect(roster.people.map(({ name }) => name)).toEqual([
      'Ana Silva',
      'Ben Carter',
      'cleo Park',
      'Mei Lin',
    ]);
    expect(roster.invitedCount).toBe(1);
  });

  it('lists a member of the group who administers only another group', async () => {
    const { people, groups } = await createSchool(server, {
      people: { coach: { role: 'groupAdmin', group: 'a', administers: ['b'] } },
    });

    expect(findEntry(await getRoster(server, people.admin, groups.a), people.coach)).toBeDefined();
  });

  it('counts two of three as unmeasured, and one after a proxy reading', async () => {
    const { people, groups } = await createSchool(server);
    await recordReading(server, people.mei);
    expect((await getRoster(server, people.admin, groups.a)).counts.unmeasuredCount).toBe(2);

    await recordProxyReading(server, people.admin, people.ben);

    const roster = await getRoster(server, people.admin, groups.a);
    expect(roster.counts).toEqual({
      measuredCount: 2,
      unmeasuredCount: 1,
      feverCount: 0,
      absentCount: 0,
    });
    expect(findEntry(roster, people.ben).latestReading).toMatchObject({
      isProxy: true,
      enteredByName: 'Daniel Okafor',
    });
  });

  it('counts a fever followed by a normal reading as one measured person with a fever', async () => {
    const { people, groups } = await createSchool(server);
    await recordReading(server, people.mei, { valueC: 36.8 });
    await recordReading(server, people.mei, { valueC: 38.4, measuredAt: `${TODAY}T07:00:00Z` });

    const roster = await getRoster(server, people.admin, groups.a);

    expect(roster.counts).toMatchObject({ measuredCount: 1, feverCount: 1 });
    expect(findEntry(roster, people.mei)).toMatchObject({
      hasFever: true,
      maxValueC: 38.4,
      latestReading: { valueC: 36.8 },
      readings: [{ valueC: 36.8 }, { valueC: 38.4 }],
    });
  });

  it("ignores deleted readings and yesterday's", async () => {
    const { people, groups } = await createSchool(server);
    await recordReading(server, people.mei, { measuredAt: `${YESTERDAY}T23:59:59Z` });
    const { id } = await recordReading(server, people.mei, { valueC: 39 });
    await server.as(people.mei).delete(`/readings/${id}`);

    const roster = await getRoster(server, people.admin, groups.a);

    expect(findEntry(roster, people.mei)).toMatchObject({
      measurementStatus: 'unmeasured',
      hasFever: false,
      latestReading: null,
    });
  });

  it("moves today's reading with a person who changes group", async () => {
    const { people, groups } = await createSchool(server);
    await recordReading(server, people.mei);

    await updatePerson(server, people.mei, { groupId: groups.b.id });

    expect((await getRoster(server, people.chief, groups.a)).counts.measuredCount).toBe(0);
    expect((await getRoster(server, people.chief, groups.b)).counts.measuredCount).toBe(1);
  });

  it("gives the date and deadline in the organisation's timezone", async () => {
    const { people, groups } = await createSchool(server, { timezone: 'Europe/Rome' });
    server.clock.set('2026-07-04T22:30Z');

    const roster = await getRoster(server, people.admin, groups.a);

    const deadlineAt = '2026-07-05T07:30:00.000Z';
    expect(roster).toMatchObject({ localDate: '2026-07-05', deadlineAt });
    expect(roster.people[0].deadlineAt).toBe(deadlineAt);
  });

  it('requires nobody on Sunday in a Monday-to-Friday group, and still counts readings', async () => {
    const { people, groups } = await createSchool(server, { groups: WEEKDAY_GROUPS });
    server.clock.set(SUNDAY_NOON);
    await recordReading(server, people.mei);

    const roster = await getRoster(server, people.admin, groups.a);

    expect(roster).toMatchObject({
      isMeasurementDay: false,
      counts: { measuredCount: 1, unmeasuredCount: 0 },
    });
    expect(findEntry(roster, people.ben)).toMatchObject({
      measurementStatus: 'notRequired',
      deadlineAt: null,
    });
  });

  it('counts an absent person as absent until they have a reading', async () => {
    const { people, groups } = await createSchool(server);
    await putAbsence(server, people.admin, people.ben);
    await putAbsence(server, people.admin, people.mei);
    await recordReading(server, people.mei);

    const { counts } = await getRoster(server, people.admin, groups.a);

    expect(counts).toEqual({ measuredCount: 1, unmeasuredCount: 1, feverCount: 0, absentCount: 1 });
  });

  it.each([
    [{ highRisk: true }, true],
    [{ highRisk: false }, false],
    [{ highRisk: true, endDate: YESTERDAY }, false],
  ])('marks the itinerary %j as a current high risk: %s', async (overrides, expected) => {
    const { people, groups } = await createSchool(server);
    const itinerary = {
      id: randomUUID(),
      place: 'Leeds',
      startDate: YESTERDAY,
      endDate: TODAY,
      updatedAt: server.clock.now(),
      ...overrides,
    };
    await server.as(people.mei).post('/itineraries', itinerary).expect(201);

    const roster = await getRoster(server, people.admin, groups.a);

    expect(findEntry(roster, people.mei).hasHighRiskItinerary).toBe(expected);
  });

  it.each(['mei', 'otherAdmin'])('refuses %s, who does not manage the group', async (key) => {
    const { people, groups } = await createSchool(server);

    await server.as(people[key]).get('/roster', { groupId: groups.a.id }).expect(403);
  });

  it("does not find another organisation's group", async () => {
    const [school, otherSchool] = [await createSchool(server), await createSchool(server)];

    await server
      .as(school.people.chief)
      .get('/roster', { groupId: otherSchool.groups.a.id })
      .expect(404);
  });
});
