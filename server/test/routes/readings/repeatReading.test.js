import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../src/dates.js';
import {
  createReadingInput,
  createSchool,
  editReading,
  listReadings,
  postReading,
  recordReading,
  updatePerson,
} from '../../support/readings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('POST /readings with an existing id', () => {
  it('keeps one reading when the client retries after a lost response', async () => {
    const { people } = await createSchool(server);
    const input = createReadingInput(server);
    const reading = await recordReading(server, people.mei, input);

    const { body } = await postReading(server, people.mei, input).expect(200);

    expect(body).toEqual(reading);
    expect(await listReadings(server, people.mei)).toHaveLength(1);
  });

  it('keeps one reading when the same request arrives five times at once', async () => {
    const { people } = await createSchool(server);
    const input = createReadingInput(server, { valueC: 38.2 });

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postReading(server, people.mei, input)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
    expect(await listReadings(server, people.mei)).toHaveLength(1);
  });

  it('stores the value that the user edited after a lost response', async () => {
    const { people } = await createSchool(server);
    const { id, measuredAt } = await recordReading(server, people.mei);
    server.clock.advance(MINUTE_MS);

    await postReading(server, people.mei, { id, measuredAt, valueC: 38 }).expect(200);

    expect(await listReadings(server, people.mei)).toMatchObject([
      { valueC: 38, isFever: true, isEdited: true },
    ]);
  });

  it('ignores the original request when it arrives after an edit', async () => {
    const { people } = await createSchool(server);
    const input = createReadingInput(server);
    await editReading(server, people.mei, await recordReading(server, people.mei, input), {
      valueC: 37.1,
    });

    const { body } = await postReading(server, people.mei, input).expect(200);

    expect(body.valueC).toBe(37.1);
  });

  it.each([MINUTE_MS, 2 * DAY_MS])(
    'does not treat a retry from a fast clock %d ms later as an edit',
    async (delayMs) => {
      const { people } = await createSchool(server);
      const clientTime = new Date(server.clock.now().getTime() + 90_000).toISOString();
      const input = createReadingInput(server, { measuredAt: clientTime, updatedAt: clientTime });
      const { measuredAt } = await recordReading(server, people.mei, input);
      server.clock.advance(delayMs);

      const { body } = await postReading(server, people.mei, input).expect(200);

      expect(body).toMatchObject({ measuredAt, isEdited: false });
    },
  );

  it('does not restore a deleted reading', async () => {
    const { people } = await createSchool(server);
    const { id } = await recordReading(server, people.mei);
    await server.as(people.mei).delete(`/readings/${id}`).expect(204);
    server.clock.advance(MINUTE_MS);

    const { body } = await postReading(server, people.mei, { id, valueC: 37 }).expect(200);

    expect(body).toMatchObject({ deleted: true, valueC: 36.6 });
    expect(await listReadings(server, people.mei)).toEqual([]);
  });

  it('acknowledges a stored proxy reading whose person has since been deactivated', async () => {
    const { people } = await createSchool(server);
    const input = createReadingInput(server, { isProxy: true, personId: people.mei.id });
    await recordReading(server, people.admin, input);
    await updatePerson(server, people.mei, { status: 'deactivated' });

    await postReading(server, people.admin, input).expect(200);
  });

  it("refuses another person's id and reveals none of its data", async () => {
    const { people } = await createSchool(server);
    const { id } = await recordReading(server, people.mei, { valueC: 39.1 });

    const { body } = await postReading(server, people.ben, { id }).expect(409);

    expect(body).toEqual({ code: 'id_conflict', message: expect.not.stringContaining('39.1') });
  });

  it("refuses another organisation's id", async () => {
    const [school, otherSchool] = [await createSchool(server), await createSchool(server)];
    const { id } = await recordReading(server, otherSchool.people.mei);

    await postReading(server, school.people.chief, { id }).expect(409);
  });

  it('refuses to move a proxy reading to another person', async () => {
    const { people } = await createSchool(server);
    const { id } = await recordReading(server, people.admin, {
      isProxy: true,
      personId: people.mei.id,
    });

    await postReading(server, people.admin, { id, isProxy: true, personId: people.ben.id }).expect(
      409,
    );
  });
});
