import { describe, expect, it } from 'vitest';
import {
  createSchool,
  getRoster,
  putAbsence,
  recordReading,
  TODAY,
  YESTERDAY,
} from '../../support/readings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

/** Group `b` has no check on the test day, a Wednesday. */
async function createSchoolWithEveryStatus() {
  const school = await createSchool(server, {
    groups: { b: { name: 'Class B', measurementWeekdays: [1] } },
    people: {
      cook: { name: 'Carl Cook' },
      invited: { group: 'a', status: 'invited' },
      former: { group: 'a', status: 'deactivated' },
    },
  });
  const { admin, ana, mei } = school.people;
  await recordReading(server, mei, { valueC: 38.4 });
  await recordReading(server, mei, { valueC: 38.1 });
  await recordReading(server, admin);
  await putAbsence(server, admin, ana).expect(200);
  return school;
}

async function listNames(chief, query) {
  const { body } = await server.as(chief).get('/organisation/roster', query).expect(200);
  return body.items.map(({ name }) => name);
}

async function getSummary(chief) {
  return (await server.as(chief).get('/daily-summary').expect(200)).body;
}

describe('GET /daily-summary', () => {
  it('gives zero counts and no rows for a new organisation', async () => {
    const { people } = await server.createOrganisation({});

    expect(await getSummary(people.chief)).toEqual({
      localDate: TODAY,
      counts: { measuredCount: 0, unmeasuredCount: 0, feverCount: 0, absentCount: 0 },
      absentSickCount: 0,
      invitedCount: 0,
      personCount: 1,
      groups: [],
    });
  });

  it('counts a chief administrator without a group once they have a reading', async () => {
    const { people } = await server.createOrganisation({});

    await recordReading(server, people.chief);

    expect((await getSummary(people.chief)).groups).toMatchObject([
      { groupId: null, counts: { measuredCount: 1 } },
    ]);
    expect(await listNames(people.chief)).toEqual([people.chief.name]);
  });

  it('counts people, not readings', async () => {
    const { people } = await createSchoolWithEveryStatus();

    expect(await getSummary(people.chief)).toMatchObject({
      counts: { measuredCount: 2, unmeasuredCount: 2, feverCount: 1, absentCount: 1 },
      absentSickCount: 1,
      invitedCount: 1,
      personCount: 9,
    });
  });

  it("gives each group its roster's counts, and the remainder to a last row", async () => {
    const { people, groups } = await createSchoolWithEveryStatus();

    const summary = await getSummary(people.chief);

    const rosterA = await getRoster(server, people.chief, groups.a);
    const rosterB = await getRoster(server, people.chief, groups.b);
    expect(summary.groups).toMatchObject([
      {
        name: 'Class A',
        counts: rosterA.counts,
        deadlineAt: rosterA.deadlineAt,
        isMeasurementDay: true,
      },
      { name: 'Class B', counts: rosterB.counts, isMeasurementDay: false },
      {
        name: 'Administrators & others',
        deadlineAt: null,
        counts: { measuredCount: 1, unmeasuredCount: 1, feverCount: 0, absentCount: 0 },
      },
    ]);
  });

  it('refuses a group administrator', async () => {
    const { people } = await createSchool(server);

    await server.as(people.admin).get('/daily-summary').expect(403);
  });
});

describe('GET /organisation/roster', () => {
  it.each([
    [{ measurementStatus: 'measured' }, ['Daniel Okafor', 'Mei Lin']],
    [{ measurementStatus: 'unmeasured' }, ['Ben Carter', 'Carl Cook']],
    [{ measurementStatus: 'absent' }, ['Ana Silva']],
    [{ measurementStatus: 'notRequired' }, ['Olga Novak', 'Zoë Adams']],
    [{ hasFever: true }, ['Mei Lin']],
    [{ hasFever: false, measurementStatus: 'measured' }, ['Daniel Okafor']],
    [{ groupId: 'none' }, ['Carl Cook', 'Daniel Okafor', 'Olga Novak']],
    [{ search: 'car' }, ['Ben Carter', 'Carl Cook']],
    [{ search: '417' }, ['Ana Silva']],
  ])('lists %j by name', async (query, expectedNames) => {
    const { people } = await createSchoolWithEveryStatus();

    expect(await listNames(people.chief, query)).toEqual(expectedNames);
  });

  it("gives the same rows as the group's roster", async () => {
    const { people, groups } = await createSchoolWithEveryStatus();

    const { body } = await server
      .as(people.chief)
      .get('/organisation/roster', { groupId: groups.a.id });

    expect(body.items).toEqual((await getRoster(server, people.chief, groups.a)).people);
  });

  it('lists who was unmeasured on a past day, among those who had joined by then', async () => {
    const { people } = await server.createOrganisation({
      people: {
        ana: { name: 'Ana', joinedDate: YESTERDAY },
        ben: { name: 'Ben', joinedDate: YESTERDAY },
        mei: { name: 'Mei', joinedDate: TODAY },
      },
    });
    await recordReading(server, people.ana, { measuredAt: `${YESTERDAY}T08:00:00Z` });
    await recordReading(server, people.ben);

    expect(
      await listNames(people.chief, { date: YESTERDAY, measurementStatus: 'unmeasured' }),
    ).toEqual(['Ben']);
  });

  it('pages through namesakes exactly once', async () => {
    const namesakes = ['Ann Lee', 'ann lee', 'Ann Lee', 'Ann Lee', 'Bo?'].map((name, index) => [
      `person${index}`,
      { name },
    ]);
    const { people } = await server.createOrganisation({ people: Object.fromEntries(namesakes) });

    const pagedIds = [];
    let cursor;
    do {
      const { body } = await server
        .as(people.chief)
        .get('/organisation/roster', { limit: 2, cursor });
      pagedIds.push(...body.items.map(({ id }) => id));
      cursor = body.nextCursor;
    } while (cursor);

    expect(pagedIds.sort()).toEqual(namesakes.map(([key]) => people[key].id).sort());
  });

  it.each([{ date: '2026-03-12' }, { cursor: Buffer.from('["Ann","王"]').toString('base64url') }])(
    'refuses %j',
    async (query) => {
      const { people } = await createSchool(server);

      await server.as(people.chief).get('/organisation/roster', query).expect(422);
    },
  );

  it('refuses a group administrator', async () => {
    const { people } = await createSchool(server);

    await server.as(people.admin).get('/organisation/roster').expect(403);
  });
});
