import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { useTestServer } from '../support/testServer.js';

const EARLIER = '2026-03-11T08:00:00.000Z';
const LATER = '2026-03-11T08:30:00.000Z';
const LATEST = '2026-03-11T08:45:00.000Z';

const server = useTestServer();
let people;

beforeEach(async () => {
  ({ people } = await server.createOrganisation({
    groups: { a: {}, b: {} },
    people: {
      mei: { group: 'a' },
      classmate: { group: 'a' },
      admin: { role: 'groupAdmin', group: 'a' },
      otherAdmin: { role: 'groupAdmin', group: 'b' },
    },
  }));
});

function postItinerary(fields, person = people.mei) {
  return server.as(person).post('/itineraries', {
    id: randomUUID(),
    place: 'Leeds',
    startDate: '2026-03-10',
    endDate: '2026-03-12',
    updatedAt: EARLIER,
    ...fields,
  });
}

async function createItinerary(fields) {
  return (await postItinerary(fields).expect(201)).body;
}

function patchItinerary({ id }, fields, person = people.mei) {
  return server.as(person).patch(`/itineraries/${id}`, { updatedAt: LATER, ...fields });
}

async function listItineraries(query, person = people.mei) {
  return (await server.as(person).get('/itineraries', query).expect(200)).body.items;
}

describe('POST /itineraries', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('stores the itinerary for the caller', async () => {
    const itinerary = await createItinerary({
      place: ' 台北 🚄 ',
      purpose: 'Fair',
      highRisk: true,
    });

    expect(itinerary).toMatchObject({
      personId: people.mei.id,
      place: '台北 🚄',
      purpose: 'Fair',
      highRisk: true,
    });
    expect(await listItineraries()).toEqual([itinerary]);
  });

  it.each([
    ['one day', '2026-03-10'],
    ['90 days', '2026-06-07'],
  ])('accepts a span of %s', async (_, endDate) => {
    expect(await createItinerary({ endDate })).toMatchObject({ endDate });
  });

  it.each([
    ['an end date before the start date', { endDate: '2026-03-09' }, 'invalid_date_range'],
    ['a span of 91 days', { endDate: '2026-06-08' }, 'date_span_exceeded'],
    ['30 February', { startDate: '2026-02-30' }, 'validation_failed'],
    ['a blank place', { place: '  ' }, 'validation_failed'],
  ])('refuses %s', async (_, fields, code) => {
    const { body } = await postItinerary(fields).expect(422);

    expect(body).toMatchObject({ code, field: Object.keys(fields)[0] });
    expect(await listItineraries()).toEqual([]);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Havana'])(
    'keeps the dates when the server timezone is %s',
    async (timezone) => {
      // Havana has no midnight on 8 March 2026, when its clocks go forward.
      const dates = { startDate: '2026-03-08', endDate: '2026-06-05' };
      vi.stubEnv('TZ', timezone);
      await createItinerary(dates);

      expect(await listItineraries({ to: '2026-03-08' })).toMatchObject([dates]);
    },
  );

  it('stores one itinerary when the request is sent several times at once', async () => {
    const id = randomUUID();
    const responses = await Promise.all([1, 2, 3, 4].map(() => postItinerary({ id })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    expect(await listItineraries()).toHaveLength(1);
  });

  it('replaces every field when a repeat has a later updatedAt', async () => {
    const { id } = await createItinerary({ purpose: 'Fair', highRisk: true });
    await postItinerary({ id, place: 'York', updatedAt: LATER }).expect(200);

    expect(await listItineraries()).toMatchObject([
      { place: 'York', purpose: '', highRisk: false },
    ]);
  });

  it("refuses another person's id without revealing the record", async () => {
    const { id } = await createItinerary();
    const { body } = await postItinerary({ id }, people.classmate).expect(409);

    expect(body).toEqual({ code: 'id_conflict', message: expect.not.stringContaining('Leeds') });
  });
});

describe('PATCH /itineraries/:id', () => {
  it('changes only the fields that are sent', async () => {
    const itinerary = await createItinerary({ purpose: 'Fair', highRisk: true });
    await patchItinerary(itinerary, { endDate: '2026-03-15' }).expect(200);

    expect(await listItineraries()).toEqual([
      { ...itinerary, endDate: '2026-03-15', updatedAt: LATER },
    ]);
  });

  it.each([
    [{ startDate: '2026-03-13' }, 'invalid_date_range'],
    [{ endDate: '2026-03-09' }, 'invalid_date_range'],
    [{ startDate: '2025-12-12' }, 'date_span_exceeded'],
    [{ endDate: '2026-06-08' }, 'date_span_exceeded'],
  ])('checks %o against the stored other date', async (fields, code) => {
    const itinerary = await createItinerary();
    const { body } = await patchItinerary(itinerary, fields).expect(422);

    expect(body.code).toBe(code);
    expect(await listItineraries()).toEqual([itinerary]);
  });

  it('returns the stored record for a write with an earlier updatedAt', async () => {
    const itinerary = await createItinerary();
    await patchItinerary(itinerary, { place: 'York', updatedAt: LATEST }).expect(200);
    const { body } = await patchItinerary(itinerary, { place: 'Bath' }).expect(200);

    expect(body).toMatchObject({ place: 'York', updatedAt: LATEST });
  });

  it('keeps the later updatedAt when two phones write at once', async () => {
    const itinerary = await createItinerary();
    await Promise.all([
      patchItinerary(itinerary, { place: 'York', updatedAt: LATEST }).expect(200),
      patchItinerary(itinerary, { place: 'Bath' }).expect(200),
    ]);

    expect(await listItineraries()).toMatchObject([{ place: 'York' }]);
  });

  it("caps updatedAt at the server's time", async () => {
    const itinerary = await createItinerary();
    const { body } = await patchItinerary(itinerary, { updatedAt: '2030-01-01T00:00:00Z' });

    expect(body.updatedAt).toBe(server.clock.now().toISOString());
  });

  it.each(['classmate', 'admin', 'chief'])('refuses an edit by %s', async (personKey) => {
    const itinerary = await createItinerary();
    await patchItinerary(itinerary, { place: 'York' }, people[personKey]).expect(403);

    expect(await listItineraries()).toEqual([itinerary]);
  });
});

describe('DELETE /itineraries/:id', () => {
  it('removes the itinerary, also when repeated', async () => {
    const { id } = await createItinerary();
    await server.as(people.mei).delete(`/itineraries/${id}`).expect(204);
    await server.as(people.mei).delete(`/itineraries/${id}`).expect(204);

    expect(await listItineraries()).toEqual([]);
  });

  it('is final, and erases the text', async () => {
    const { id } = await createItinerary({ purpose: 'Clinic' });
    await server.as(people.mei).delete(`/itineraries/${id}`).expect(204);
    const { body } = await postItinerary({ id, updatedAt: '2030-01-01T00:00:00Z' }).expect(200);

    expect(body).toMatchObject({ deleted: true, place: '', purpose: '' });
    expect(await listItineraries()).toEqual([]);
  });
});

describe('GET /itineraries', () => {
  it('selects the itineraries that overlap the range, latest end date first', async () => {
    for (const [place, startDate, endDate] of [
      ['Before', '2026-02-20', '2026-02-25'],
      ['Ends on the first day', '2026-02-20', '2026-02-26'],
      ['Spans the range', '2026-02-01', '2026-04-01'],
      ['Starts on the last day', '2026-03-11', '2026-03-20'],
      ['After', '2026-03-12', '2026-03-20'],
    ]) {
      await createItinerary({ place, startDate, endDate });
    }
    const items = await listItineraries({ from: '2026-02-26', to: '2026-03-11' });

    expect(items.map(({ place }) => place)).toEqual([
      'Spans the range',
      'Starts on the last day',
      'Ends on the first day',
    ]);
  });

  it('pages through equal end dates without gaps or repeats', async () => {
    for (const day of [12, 13, 13, 13, 14]) await createItinerary({ endDate: `2026-03-${day}` });
    const { body: firstPage } = await server.as(people.mei).get('/itineraries', { limit: 2 });
    const remainingItems = await listItineraries({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...remainingItems]).toEqual(await listItineraries());
  });

  it.each(['admin', 'chief'])("shows a member's itineraries to %s", async (personKey) => {
    const itinerary = await createItinerary();

    expect(await listItineraries({ personId: people.mei.id }, people[personKey])).toEqual([
      itinerary,
    ]);
  });

  it.each(['classmate', 'otherAdmin'])(
    "hides a member's itineraries from %s",
    async (personKey) => {
      const response = await server
        .as(people[personKey])
        .get('/itineraries', { personId: people.mei.id });

      expect(response.body.code).toBe('out_of_scope');
    },
  );
});
