import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/testServer.js';

const ALLOWED_ORIGIN = 'https://preview.example';
const server = useTestServer({ corsOrigins: [ALLOWED_ORIGIN] });

async function getErrorSummary(request) {
  const { status, body } = await request;
  return [status, body.code];
}

describe('invalid requests', () => {
  const postLogin = (type, body) => server.anonymous.post('/auth/login').type(type).send(body);

  it.each([
    ['broken JSON', 'json', '{"email":', [400, 'malformed_request']],
    ['another media type', 'text', 'hello', [400, 'malformed_request']],
    ['an oversized body', 'json', `["${'x'.repeat(100_000)}"]`, [413, 'payload_too_large']],
    ['a missing field', 'json', '{"email":"a@example.org"}', [422, 'validation_failed']],
    ['an array', 'json', '[]', [422, 'validation_failed']],
  ])('answers %s', async (_description, type, body, expectedSummary) => {
    expect(await getErrorSummary(postLogin(type, body))).toEqual(expectedSummary);
  });

  it('answers an unknown path with not_found', async () => {
    expect(await getErrorSummary(server.anonymous.get('/unknown'))).toEqual([404, 'not_found']);
  });

  it('answers an unknown method with not_found', async () => {
    expect(await getErrorSummary(server.anonymous.put('/health'))).toEqual([404, 'not_found']);
  });

  it('answers a malformed ID with not_found', async () => {
    const { people } = await server.createOrganisation();
    const request = server.as(people.chief).get('/people/17');
    expect(await getErrorSummary(request)).toEqual([404, 'not_found']);
  });
});

describe('response headers', () => {
  it("give the clock's time and forbid caching", async () => {
    const { headers } = await server.anonymous.get('/health').expect(204);
    expect(headers).toMatchObject({
      date: 'Wed, 11 Mar 2026 09:00:00 GMT',
      'cache-control': 'no-store',
    });
  });

  it('expose Date to a configured origin', async () => {
    const { headers } = await server.anonymous.get('/health').set('Origin', ALLOWED_ORIGIN);
    expect(headers['access-control-allow-origin']).toBe(ALLOWED_ORIGIN);
    expect(headers['access-control-expose-headers']).toContain('Date');
  });

  it('allow no other origin', async () => {
    const { headers } = await server.anonymous
      .get('/health')
      .set('Origin', 'https://other.example');
    expect(headers['access-control-allow-origin']).toBeUndefined();
  });
});
