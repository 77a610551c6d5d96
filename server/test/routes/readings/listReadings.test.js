import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createSchool,
  listReadings,
  recordProxyReading,
  recordReading,
  TODAY,
  updatePerson,
  YESTERDAY,
} from '../../support/readings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

/** Each reading has its own value, which the tests use to identify it. */
async function createSchoolWithReadings() {
  const school = await createSchool(server);
  const { admin, ana, mei, zoe } = school.people;
  await recordReading(server, mei, { valueC: 36.1, measuredAt: `${TODAY}T07:00:00Z` });
  await recordReading(server, ana, { valueC: 38.2, measuredAt: `${YESTERDAY}T08:00:00Z` });
  await recordProxyReading(server, admin, ana, { valueC: 38.3, measuredAt: `${TODAY}T08:00:00Z` });
  await recordReading(server, ana, { valueC: 38.4, measuredAt: `${TODAY}T08:10:00Z` });
  await recordReading(server, zoe, { valueC: 37.9, measuredAt: `${TODAY}T08:30:00Z` });
  const { id } = await recordReading(server, mei, { valueC: 39 });
  await server.as(mei).delete(`/readings/${id}`).expect(204);
  return school;
}

async function listValues(person, query) {
  return (await listReadings(server, person, query)).map(({ valueC }) => valueC);
}

describe('GET /readings filters', () => {
  it.each([
    [{}, [37.9, 38.4, 38.3, 36.1, 38.2]],
    [{ date: YESTERDAY }, [38.2]],
    [{ from: TODAY }, [37.9, 38.4, 38.3, 36.1]],
    [{ from: '2026-03-01', to: YESTERDAY }, [38.2]],
    [{ isFever: false }, [36.1]],
    [{ isProxy: true }, [38.3]],
    [{ deleted: true }, [39]],
    [{ search: ' mei ' }, [36.1]],
    [{ search: 'zoe' }, [37.9]],
    [{ search: '0041' }, [38.4, 38.3, 38.2]],
    [{ search: '%' }, []],
    [{ search: 'ana', isFever: true, isProxy: false, date: TODAY }, [38.4]],
  ])('lists %j newest first', async (query, expectedValues) => {
    const { people } = await createSchoolWithReadings();

    expect(await listValues(people.chief, query)).toEqual(expectedValues);
  });

  it('accepts a search with a plus sign for a space and a bare apostrophe', async () => {
    const { people } = await createSchool(server, { people: { mei: { name: "Mei O'Neill" } } });
    await recordReading(server, people.mei);

    const { body } = await server.as(people.chief).get("/readings?search=mei+o'neill").expect(200);

    expect(body.items).toHaveLength(1);
  });

  it.each([
    ["O'Neill", 'o’n'],
    ['O’Neill', "o'n"],
  ])('finds %s by %s', async (name, search) => {
    const { people } = await createSchool(server, { people: { mei: { name } } });
    await recordReading(server, people.mei);

    expect(await listReadings(server, people.chief, { search })).toHaveLength(1);
  });

  it('filters by the group at the time of entry', async () => {
    const { people, groups } = await createSchoolWithReadings();
    await updatePerson(server, people.zoe, { groupId: groups.a.id });

    expect(await listValues(people.chief, { groupId: groups.b.id })).toEqual([37.9]);
  });

  it("keeps a deactivated person's readings", async () => {
    const { people } = await createSchoolWithReadings();
    await updatePerson(server, people.zoe, { status: 'deactivated' });

    expect(await listValues(people.chief, { personId: people.zoe.id })).toEqual([37.9]);
  });

  it('finds the readings of a search that matches over 500 people', async () => {
    const namesakes = Array.from({ length: 510 }, (_, index) => [
      `pupil${index}`,
      { name: `Kim ${index}`, group: 'b', hasAccount: false },
    ]);
    const { people } = await createSchool(server, { people: Object.fromEntries(namesakes) });
    await recordProxyReading(server, people.chief, people.pupil109, { valueC: 36.9 });
    await recordReading(server, people.mei);

    expect(await listValues(people.chief, { search: 'kim' })).toEqual([36.9]);
    expect(await listValues(people.otherAdmin)).toEqual([36.9]);
  });

  it.each([
    [{ from: TODAY, to: YESTERDAY }, 'invalid_date_range'],
    [{ date: TODAY, from: YESTERDAY }, 'validation_failed'],
    [{ cursor: 'not a cursor' }, 'validation_failed'],
    [{ cursor: Buffer.from('[1e20,1,1]').toString('base64url') }, 'validation_failed'],
  ])('refuses %j', async (query, code) => {
    const { people } = await createSchool(server);

    const { body } = await server.as(people.chief).get('/readings', query).expect(422);

    expect(body.code).toBe(code);
  });
});

describe('GET /readings scope', () => {
  it('gives a member only their own readings, also in a search', async () => {
    const { people } = await createSchoolWithReadings();

    expect(await listValues(people.mei)).toEqual([36.1]);
    expect(await listValues(people.mei, { search: 'Ana' })).toEqual([]);
  });

  it("refuses a member's filter for another person, a group or deleted readings", async () => {
    const { people, groups } = await createSchool(server);

    for (const query of [
      { personId: people.ana.id },
      { groupId: groups.a.id },
      { deleted: true },
    ]) {
      await server.as(people.mei).get('/readings', query).expect(403);
    }
  });

  it("refuses a group administrator's filter for another group or its people", async () => {
    const { people, groups } = await createSchool(server);

    for (const query of [{ personId: people.zoe.id }, { groupId: groups.b.id }]) {
      await server.as(people.admin).get('/readings', query).expect(403);
    }
  });

  it("follows the person's current group, not the group on the reading", async () => {
    const { people, groups } = await createSchoolWithReadings();

    await updatePerson(server, people.ana, { groupId: groups.b.id });

    expect(await listValues(people.admin, { groupId: groups.a.id })).toEqual([36.1]);
    expect(await listValues(people.otherAdmin)).toEqual([37.9, 38.4, 38.3, 38.2]);
  });

  it('shows nothing of another organisation', async () => {
    const otherSchool = await createSchoolWithReadings();
    const { people } = await createSchool(server);

    expect(await listValues(people.chief)).toEqual([]);
    await server
      .as(people.chief)
      .get('/readings', { personId: otherSchool.people.mei.id })
      .expect(404);
    await server.as(people.chief).get('/readings', { groupId: randomUUID() }).expect(404);
  });
});

describe('GET /readings paging', () => {
  it('returns every reading exactly once while new ones arrive', async () => {
    const { people } = await createSchool(server);
    const instants = [`${TODAY}T08:00:00Z`, `${YESTERDAY}T08:00:00Z`, `${YESTERDAY}T07:00:00Z`];
    const expectedIds = [];
    for (let index = 0; index < 18; index += 1) {
      const reading = await recordReading(server, people.mei, { measuredAt: instants[index % 3] });
      expectedIds.push(reading.id);
    }

    const pagedIds = [];
    let cursor;
    do {
      const { body } = await server.as(people.chief).get('/readings', { limit: 4, cursor });
      pagedIds.push(...body.items.map(({ id }) => id));
      cursor = body.nextCursor;
      await recordReading(server, people.ana);
      await recordReading(server, people.ben, { measuredAt: instants[1] });
    } while (cursor);

    expect(pagedIds).toEqual(expect.arrayContaining(expectedIds));
    expect(new Set(pagedIds).size).toBe(pagedIds.length);
  });
});

describe('GET /readings/daily-totals', () => {
  async function getTotals(person, query) {
    return (await server.as(person).get('/readings/daily-totals', query).expect(200)).body.items;
  }

  it('counts readings, and people with a fever, newest day first', async () => {
    const { people } = await createSchoolWithReadings();

    expect(await getTotals(people.chief)).toEqual([
      { localDate: TODAY, readingCount: 4, feverPersonCount: 2 },
      { localDate: YESTERDAY, readingCount: 1, feverPersonCount: 1 },
    ]);
  });

  it.each([
    [{ isProxy: true }, 1],
    [{ isFever: false }, 0],
    [{ deleted: true }, 1],
    [{ search: 'Mei' }, 0],
  ])('follows the filter %j', async (query, feverPersonCount) => {
    const { people } = await createSchoolWithReadings();

    expect(await getTotals(people.chief, query)).toEqual([
      { localDate: TODAY, readingCount: 1, feverPersonCount },
    ]);
  });

  it("stays within the caller's scope", async () => {
    const { people } = await createSchoolWithReadings();

    expect(await getTotals(people.otherAdmin)).toMatchObject([{ readingCount: 1 }]);
  });

  it('covers the last 31 days by default', async () => {
    const { people } = await createSchool(server);
    await recordReading(server, people.mei, { measuredAt: '2026-02-08T08:00:00Z' });
    await recordReading(server, people.mei, { measuredAt: '2026-02-09T08:00:00Z' });

    expect(await getTotals(people.chief)).toMatchObject([{ localDate: '2026-02-09' }]);
  });

  it('refuses a range of over 366 days', async () => {
    const { people } = await createSchool(server);

    const { body } = await server
      .as(people.chief)
      .get('/readings/daily-totals', { from: '2025-03-10' });

    expect(body.code).toBe('date_span_exceeded');
  });
});
