import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/dates.js';
import { createSchool, putAbsence, TODAY, updatePerson, YESTERDAY } from '../support/readings.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function getAbsence(person) {
  return (await server.as(person).get('/me/status').expect(200)).body.absence;
}

async function listAbsentPeople(chief, date) {
  const query = { date, measurementStatus: 'absent' };
  return (await server.as(chief).get('/organisation/roster', query).expect(200)).body.items;
}

function endAbsence(administrator, person) {
  return server.as(administrator).delete(`/people/${person.id}/absence`);
}

function createSchoolWithEarlyMember() {
  return createSchool(server, { people: { mei: { group: 'a', joinedDate: '2026-01-01' } } });
}

describe('PUT /people/:id/absence', () => {
  it('covers the end date and not the day after', async () => {
    const { people } = await createSchool(server);
    const { body } = await putAbsence(server, people.admin, people.mei, {
      endDate: '2026-03-12',
    }).expect(200);

    server.clock.advance(DAY_MS);
    expect(await getAbsence(people.mei)).toEqual(body);
    server.clock.advance(DAY_MS);
    expect(await getAbsence(people.mei)).toBeNull();
  });

  it('replaces the current absence from its start date and keeps the earlier days', async () => {
    const { people } = await createSchoolWithEarlyMember();
    await putAbsence(server, people.admin, people.mei, {
      startDate: YESTERDAY,
      endDate: '2026-03-20',
    });

    await putAbsence(server, people.admin, people.mei, { reason: 'other' });

    expect(await getAbsence(people.mei)).toEqual({
      startDate: TODAY,
      endDate: TODAY,
      reason: 'other',
    });
    expect(await listAbsentPeople(people.chief, YESTERDAY)).toMatchObject([
      { absence: { endDate: YESTERDAY, reason: 'sick' } },
    ]);
  });

  it('ends an absence that was queued offline before one that was set since', async () => {
    const { people } = await createSchool(server);
    const { body: current } = await putAbsence(server, people.chief, people.mei, {
      endDate: '2026-03-13',
    });

    const { body } = await putAbsence(server, people.admin, people.mei, {
      startDate: '2026-03-09',
    });

    expect(body.endDate).toBe(YESTERDAY);
    expect(await getAbsence(people.mei)).toEqual(current);
  });

  it('keeps one absence when the request arrives five times at once', async () => {
    const { people } = await createSchool(server);

    await Promise.all(
      Array.from({ length: 5 }, () => putAbsence(server, people.admin, people.mei).expect(200)),
    );

    expect(await listAbsentPeople(people.chief, TODAY)).toHaveLength(1);
  });

  it('accepts 90 days', async () => {
    const { people } = await createSchool(server);

    await putAbsence(server, people.admin, people.mei, { endDate: '2026-06-08' }).expect(200);
  });

  it.each([
    [{ endDate: '2026-06-09' }, 'date_span_exceeded'],
    [{ endDate: YESTERDAY }, 'invalid_date_range'],
    [{ startDate: '2026-03-12', endDate: '2026-03-12' }, 'invalid_date_range'],
    [{ startDate: '0000-01-01', endDate: '0000-01-02' }, 'invalid_date_range'],
  ])('refuses %j with %s', async (dates, code) => {
    const { people } = await createSchool(server);

    const { body } = await putAbsence(server, people.admin, people.mei, dates).expect(422);

    expect(body.code).toBe(code);
  });

  it('refuses a deactivated person', async () => {
    const { people } = await createSchool(server);
    await updatePerson(server, people.mei, { status: 'deactivated' });

    const { body } = await putAbsence(server, people.admin, people.mei).expect(422);

    expect(body.code).toBe('person_not_active');
  });

  it.each(['mei', 'otherAdmin'])('refuses %s, who does not manage the person', async (key) => {
    const { people } = await createSchool(server);

    await putAbsence(server, people[key], people.mei).expect(403);
  });
});

describe('DELETE /people/:id/absence', () => {
  it('ends the absence and keeps the days before today', async () => {
    const { people } = await createSchoolWithEarlyMember();
    await putAbsence(server, people.admin, people.mei, {
      startDate: YESTERDAY,
      endDate: '2026-03-20',
    });

    await endAbsence(people.admin, people.mei).expect(204);

    expect(await getAbsence(people.mei)).toBeNull();
    expect(await listAbsentPeople(people.chief, YESTERDAY)).toHaveLength(1);
  });

  it('succeeds when the person is not absent', async () => {
    const { people } = await createSchool(server);

    await endAbsence(people.admin, people.mei).expect(204);
  });

  it("refuses another group's administrator", async () => {
    const { people } = await createSchool(server);

    await endAbsence(people.otherAdmin, people.mei).expect(403);
  });
});
