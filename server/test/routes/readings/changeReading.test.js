import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../src/dates.js';
import {
  createSchool,
  editReading,
  listReadings,
  recordProxyReading,
  recordReading,
  updatePerson,
  YESTERDAY,
} from '../../support/readings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

function deleteReading(person, reading) {
  return server.as(person).delete(`/readings/${reading.id}`);
}

function getReading(person, reading) {
  return server.as(person).get(`/readings/${reading.id}`);
}

describe('PATCH /readings/:id', () => {
  it('changes only the given fields and judges the fever again', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei, { symptoms: ['cough'], note: 'Cold' });

    const { body } = await editReading(server, people.mei, reading, { valueC: 38.1 }).expect(200);

    expect(body).toEqual({
      ...reading,
      valueC: 38.1,
      isFever: true,
      isEdited: true,
      updatedAt: server.clock.now().toISOString(),
    });
  });

  it('moves the reading to the day of a new measuredAt', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei);

    const { body } = await editReading(server, people.mei, reading, {
      measuredAt: `${YESTERDAY}T20:00:00Z`,
    });

    expect(body.localDate).toBe(YESTERDAY);
  });

  it('moves measuredAt forward by a few minutes', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei);
    server.clock.advance(10 * MINUTE_MS);
    const measuredAt = '2026-03-11T09:03:00.000Z';

    const { body } = await editReading(server, people.mei, reading, { measuredAt });

    expect(body.measuredAt).toBe(measuredAt);
  });

  it('returns the current record for an older write', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei);
    const changes = { valueC: 39, updatedAt: `${YESTERDAY}T08:00:00Z` };

    const { body } = await editReading(server, people.mei, reading, changes).expect(200);

    expect(body).toEqual(reading);
  });

  it('accepts a later edit after one from a fast clock', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei);
    await editReading(server, people.mei, reading, {
      valueC: 37,
      updatedAt: '2030-01-01T00:00:00Z',
    });

    const { body } = await editReading(server, people.mei, reading, { valueC: 37.2 });

    expect(body.valueC).toBe(37.2);
  });

  it.each([
    [{ valueC: 36.55 }, 'temperature_out_of_range'],
    [{ measuredAt: '2026-03-11T12:00:00Z' }, 'measured_at_in_future'],
  ])('refuses %j', async (changes, code) => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei);

    const { body } = await editReading(server, people.mei, reading, changes).expect(422);

    expect(body.code).toBe(code);
  });

  it('starts the edit window at createdAt, not at measuredAt', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei, { measuredAt: '2026-03-01T08:00:00Z' });
    server.clock.advance(DAY_MS - 1000);

    await editReading(server, people.mei, reading, { valueC: 37 }).expect(200);
  });

  it('refuses an edit after 24 hours', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei);
    server.clock.advance(DAY_MS);

    const { body } = await editReading(server, people.mei, reading, { valueC: 37 }).expect(403);

    expect(body.code).toBe('edit_window_expired');
  });

  it.each(['mei', 'chief', 'ben'])('refuses %s, who did not enter the reading', async (key) => {
    const { people } = await createSchool(server);
    const reading = await recordProxyReading(server, people.admin, people.mei);

    const { body } = await editReading(server, people[key], reading, { valueC: 37 }).expect(403);

    expect(body.code).toBe('out_of_scope');
  });

  it('refuses the administrator who entered it once the person has changed group', async () => {
    const { people, groups } = await createSchool(server);
    const reading = await recordProxyReading(server, people.admin, people.mei);
    await updatePerson(server, people.mei, { groupId: groups.b.id });

    await editReading(server, people.admin, reading, { valueC: 37 }).expect(403);
  });
});

describe('DELETE /readings/:id', () => {
  it('removes the reading from the history', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei);

    await deleteReading(people.mei, reading).expect(204);

    expect(await listReadings(server, people.mei)).toEqual([]);
    await getReading(people.mei, reading).expect(404);
  });

  it('succeeds when repeated after the edit window, without a second revision', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei);
    await deleteReading(people.mei, reading);
    server.clock.advance(2 * DAY_MS);

    await deleteReading(people.mei, reading).expect(204);

    expect((await getReading(people.admin, reading)).body.revisions).toHaveLength(1);
  });

  it('allows only a chief administrator after 24 hours', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei);
    server.clock.advance(DAY_MS + 1);

    await deleteReading(people.mei, reading).expect(403);
    await deleteReading(people.chief, reading).expect(204);
  });

  it('refuses a group administrator who did not enter the reading', async () => {
    const { people } = await createSchool(server);

    await deleteReading(people.admin, await recordReading(server, people.mei)).expect(403);
  });

  it("does not find another organisation's reading", async () => {
    const [school, otherSchool] = [await createSchool(server), await createSchool(server)];
    const reading = await recordReading(server, otherSchool.people.mei);

    await deleteReading(school.people.chief, reading).expect(404);
  });
});

describe('GET /readings/:id', () => {
  it('shows administrators each edit and deletion, newest first', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei, { valueC: 38.4, symptoms: ['chills'] });
    await editReading(server, people.mei, reading, { valueC: 36.4, symptoms: [] });
    await deleteReading(people.chief, reading);

    const { body } = await getReading(people.admin, reading).expect(200);

    expect(body).toMatchObject({ deleted: true, enteredByName: 'Mei Lin' });
    expect(body.revisions).toMatchObject([
      {
        action: 'delete',
        changedById: people.chief.id,
        previous: { valueC: 36.4, isFever: false },
      },
      {
        action: 'edit',
        changedByName: 'Mei Lin',
        previous: { valueC: 38.4, isFever: true, symptoms: ['chills'] },
      },
    ]);
  });

  it("shows a member neither revisions nor the administrator's name", async () => {
    const { people } = await createSchool(server);
    const reading = await recordProxyReading(server, people.admin, people.mei);

    const { body } = await getReading(people.mei, reading).expect(200);

    expect(body).toEqual(reading);
  });

  it.each(['ben', 'otherAdmin'])('refuses %s, who is out of scope', async (key) => {
    const { people } = await createSchool(server);

    await getReading(people[key], await recordReading(server, people.mei)).expect(403);
  });
});
