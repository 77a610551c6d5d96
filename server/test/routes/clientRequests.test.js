import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { TODAY } from '../support/readings.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createChiefClient() {
  const { people } = await server.createOrganisation();
  return server.as(people.chief);
}

describe('requests as common HTTP clients send them', () => {
  it('accepts a time of day with an unencoded colon in a query', async () => {
    const asChief = await createChiefClient();

    await asChief
      .post('/people/import?dailyDeadline=08:15')
      .type('application/octet-stream')
      .send(Buffer.from('Name,Group\nMei Lin,7A'))
      .expect(200);

    const { body } = await asChief.get('/groups');
    expect(body.items).toMatchObject([{ name: '7A', dailyDeadline: '08:15' }]);
  });

  it.each([
    ['/health', 204],
    ['/privacy', 200],
    ['/account-deletion', 200],
  ])('answers HEAD %s with %d', async (path, expectedStatus) => {
    await supertest(server.url).head(path).expect(expectedStatus);
  });

  it('ignores a cache-busting parameter on the health check', async () => {
    await server.anonymous.get('/health', { t: 1 }).expect(204);
  });

  it.each([
    ['/itineraries', { place: 'Lisbon', startDate: TODAY, endDate: TODAY }, { place: 'Porto' }],
    ['/announcements', { title: 'Trip', body: '', status: 'draft' }, { title: 'Outing' }],
  ])('accepts the whole input, id included, in a PATCH of %s', async (path, fields, changes) => {
    const asChief = await createChiefClient();
    const input = { ...fields, id: randomUUID(), updatedAt: server.clock.now() };
    await asChief.post(path, input).expect(201);
    server.clock.advance(1000);

    const editedInput = { ...input, ...changes, updatedAt: server.clock.now() };
    const response = await asChief.patch(`${path}/${input.id}`, editedInput).expect(200);

    expect(response.body).toMatchObject({ id: input.id, ...changes });
  });

  it('accepts null for the optional fields of a new person', async () => {
    const asChief = await createChiefClient();
    const input = { name: 'Mei Lin', groupId: null, email: null, referenceNumber: null };

    const response = await asChief.post('/people', input).expect(201);

    expect(response.body).toMatchObject(input);
  });
});
