import { describe, expect, it } from 'vitest';
import {
  createSchool,
  editReading,
  listReadings,
  recordReading,
  updatePerson,
  TODAY,
  YESTERDAY,
} from '../../support/readings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

function updateOrganisation(chief, changes) {
  return server.as(chief).patch('/organisation', changes).expect(200);
}

describe('readings after the organisation changes', () => {
  it("judges today's readings by a new threshold without touching updatedAt", async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei, { valueC: 37.3 });
    server.clock.advance(1000);

    await updateOrganisation(people.chief, { feverThresholdC: 37.3 });

    expect(await listReadings(server, people.mei)).toEqual([
      { ...reading, isFever: true, feverThresholdC: 37.3 },
    ]);
  });

  it("keeps an earlier day's threshold, also through an edit", async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei, {
      valueC: 37.6,
      measuredAt: `${YESTERDAY}T20:00:00Z`,
    });

    await updateOrganisation(people.chief, { feverThresholdC: 38 });
    const { body } = await editReading(server, people.mei, reading, { note: 'After football' });

    expect(body).toMatchObject({ isFever: true, feverThresholdC: 37.5 });
  });

  it('keeps the stored date after a timezone change, also through an edit', async () => {
    const { people } = await createSchool(server);
    const reading = await recordReading(server, people.mei);

    await updateOrganisation(people.chief, { timezone: 'Pacific/Honolulu' });
    const { body } = await editReading(server, people.mei, reading, { valueC: 36.9 });

    expect(body.localDate).toBe(TODAY);
  });

  it("keeps a deleted group's name", async () => {
    const { people, groups } = await createSchool(server, {
      groups: { c: { name: 'Choir' } },
      people: { mei: { group: 'c' } },
    });
    await recordReading(server, people.mei);
    await updatePerson(server, people.mei, { groupId: groups.a.id });

    await server.as(people.chief).delete(`/groups/${groups.c.id}`).expect(204);

    expect(await listReadings(server, people.chief)).toMatchObject([{ groupName: 'Choir' }]);
  });
});
