import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../src/dates.js';
import {
  createSchool,
  listReadings,
  postReading,
  recordProxyReading,
  recordReading,
  TODAY,
} from '../../support/readings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

function getInstantFromNow(offsetMs) {
  return new Date(server.clock.now().getTime() + offsetMs).toISOString();
}

describe('POST /readings', () => {
  it('stores the reading with the fields that the server computes', async () => {
    const { people, groups } = await createSchool(server);

    const reading = await recordReading(server, people.ana, { symptoms: ['cough'], note: 'Tired' });

    expect(reading).toMatchObject({
      personId: people.ana.id,
      personName: 'Ana Silva',
      referenceNumber: '00417',
      groupId: groups.a.id,
      groupName: 'Class A',
      localDate: TODAY,
      symptoms: ['cough'],
      note: 'Tired',
      enteredById: people.ana.id,
      enteredByRole: 'member',
      isProxy: false,
      isFever: false,
      feverThresholdC: 37.5,
    });
    expect(await listReadings(server, people.ana)).toEqual([reading]);
  });

  it('stores each of the 81 values from 34.0 to 42.0 exactly', async () => {
    const { people } = await createSchool(server);
    const values = Array.from({ length: 81 }, (_, index) => (340 + index) / 10);

    for (const valueC of values) await recordReading(server, people.mei, { valueC });

    const readings = await listReadings(server, people.mei, { limit: 100 });
    expect(readings.map(({ valueC }) => valueC).reverse()).toEqual(values);
  });

  it.each([33.9, 42.1, 36.55, 43, 98.6])('refuses the value %d', async (valueC) => {
    const { people } = await createSchool(server);

    const { body } = await postReading(server, people.mei, { valueC }).expect(422);

    expect(body).toMatchObject({ code: 'temperature_out_of_range', field: 'valueC' });
  });

  it.each([
    [37.7, false],
    [37.8, true],
  ])('judges %d against a threshold of 37.8 as isFever %s', async (valueC, isFever) => {
    const { people } = await createSchool(server, { feverThresholdC: 37.8 });

    expect(await recordReading(server, people.mei, { valueC })).toMatchObject({ isFever });
  });

  it("dates a reading in the organisation's timezone", async () => {
    const { people } = await createSchool(server, { timezone: 'Europe/Rome' });
    server.clock.set('2026-07-04T22:30Z');

    await recordReading(server, people.mei);

    expect(await listReadings(server, people.mei)).toMatchObject([{ localDate: '2026-07-05' }]);
  });

  it('dates a reading recorded on Monday and synced on Tuesday as Monday', async () => {
    const { people } = await createSchool(server);
    server.clock.set('2026-03-10T08:00Z');

    const reading = await recordReading(server, people.mei, { measuredAt: '2026-03-09T08:00:00Z' });

    expect(reading.localDate).toBe('2026-03-09');
  });

  it('caps measuredAt and updatedAt at the server time for a clock 90 seconds fast', async () => {
    const { people } = await createSchool(server);
    const clientTime = getInstantFromNow(90_000);

    const reading = await recordReading(server, people.mei, {
      measuredAt: clientTime,
      updatedAt: clientTime,
    });

    const serverTime = getInstantFromNow(0);
    expect(reading).toMatchObject({ measuredAt: serverTime, updatedAt: serverTime });
  });

  it.each([
    ['measured_at_in_future', 5 * MINUTE_MS + 1],
    ['measured_at_too_old', -366 * DAY_MS - 1],
  ])('refuses with %s at an offset of %d ms', async (code, offsetMs) => {
    const { people } = await createSchool(server);

    const response = postReading(server, people.mei, { measuredAt: getInstantFromNow(offsetMs) });

    expect((await response.expect(422)).body).toMatchObject({ code, field: 'measuredAt' });
  });

  it.each([
    { measuredAt: '2026-02-30T08:00:00Z' },
    { measuredAt: '2025-12-31T23:59:60Z' },
    { updatedAt: '0000-01-01T00:00:00+10:00' },
    { symptoms: ['hiccups'] },
    { note: '🤒'.repeat(201) },
    { isFever: false },
  ])('refuses the invalid input %j', async (overrides) => {
    const { people } = await createSchool(server);

    const { body } = await postReading(server, people.mei, overrides).expect(422);

    expect(body.code).toBe('validation_failed');
  });

  it.each(['🤒'.repeat(200), '有点头痛', 'أشعر بالتعب', `"'; ? :localDate \\`])(
    'stores note %# whole',
    async (note) => {
      const { people } = await createSchool(server);

      await recordReading(server, people.mei, { note });

      expect(await listReadings(server, people.mei)).toMatchObject([{ note }]);
    },
  );
});

describe('POST /readings as a proxy', () => {
  it("adds the reading to the member's history with the administrator's role", async () => {
    const { people } = await createSchool(server);

    const reading = await recordProxyReading(server, people.admin, people.ana);

    expect(reading).toMatchObject({
      isProxy: true,
      enteredById: people.admin.id,
      enteredByRole: 'groupAdmin',
    });
    expect(await listReadings(server, people.ana)).toEqual([reading]);
  });

  it("stores an administrator's entry for themselves as their own reading", async () => {
    const { people } = await createSchool(server);

    const reading = await recordProxyReading(server, people.chief, people.chief);

    expect(reading.isProxy).toBe(false);
  });

  it.each(['ben', 'otherAdmin'])('refuses %s, who does not manage the person', async (key) => {
    const { people } = await createSchool(server);

    const response = postReading(server, people[key], { isProxy: true, personId: people.mei.id });

    expect((await response.expect(403)).body.code).toBe('out_of_scope');
  });

  it("does not find another organisation's person", async () => {
    const [school, otherSchool] = [await createSchool(server), await createSchool(server)];
    const overrides = { isProxy: true, personId: otherSchool.people.mei.id };

    await postReading(server, school.people.chief, overrides).expect(404);
  });

  it.each(['invited', 'deactivated'])('refuses a person who is %s', async (status) => {
    const { people } = await createSchool(server, { people: { mei: { group: 'a', status } } });

    const response = postReading(server, people.admin, { isProxy: true, personId: people.mei.id });

    expect((await response.expect(422)).body.code).toBe('person_not_active');
  });

  it('requires isProxy and personId together', async () => {
    const { people } = await createSchool(server);

    await postReading(server, people.admin, { isProxy: true }).expect(422);
    await postReading(server, people.admin, { personId: people.mei.id }).expect(422);
  });
});
