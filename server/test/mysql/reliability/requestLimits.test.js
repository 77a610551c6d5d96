import { once } from 'node:events';
import { request as startRequest } from 'node:http';
import { gzipSync } from 'node:zlib';
import { hash } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { beforeEach, describe, expect, it } from 'vitest';
import { createReadingInput } from '../../support/readings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('one IP address', () => {
  it(
    'lets 800 people sign in and record, 80 of them after a mistyped password',
    { timeout: 180_000 },
    async () => {
      const personKeys = Array.from({ length: 800 }, (_, index) => `pupil${index}`);
      const { organisation, people } = await server.createOrganisation({
        people: Object.fromEntries(personKeys.map((key) => [key, {}])),
      });
      // A hash names its own cost, and the minimum keeps 880 password checks quick.
      const passwordHash = await hash(people.chief.password, { memoryCost: 8, timeCost: 1 });
      const personIds = personKeys.map((key) => people[key].id);
      await server
        .database('accounts')
        .whereIn('person_id', personIds)
        .update({ password_hash: passwordHash });

      async function signInAndRecord(key, index) {
        const { email, password } = people[key];
        if (index % 10 === 0) {
          await server.anonymous.post('/auth/login', { email, password: 'mistyped' }).expect(401);
        }
        const { body } = await server.anonymous
          .post('/auth/login', { email, password })
          .expect(200);
        await server
          .withToken(body.accessToken)
          .post('/readings', createReadingInput(server))
          .expect(201);
      }
      const limitConcurrency = pLimit(16);
      await Promise.all(
        personKeys.map((key, index) => limitConcurrency(signInAndRecord, key, index)),
      );

      expect(
        await server.database('readings').where({ org_id: organisation.id }).pluck('id'),
      ).toHaveLength(800);
    },
  );
});

describe('request bodies', () => {
  const deepArray = `${'['.repeat(15_000)}${']'.repeat(15_000)}`;
  const deepObject = `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`;
  let chief;

  beforeEach(async () => {
    ({ chief } = (await server.createOrganisation()).people);
  });

  it('refuses a JSON body of 1 MB', async () => {
    const response = await server.as(chief).post('/readings', { note: 'x'.repeat(1_000_000) });

    expect(response.body.code).toBe('payload_too_large');
  });

  it('refuses a small compressed body that inflates to 20 MB', async () => {
    const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
    const body = gzipSync(Buffer.alloc(20_000_000, ' '));
    const response = await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body });

    expect(response.status).toBe(413);
  });

  it.each([
    ['/auth/login', 'application/json'],
    ['/people/import', 'application/octet-stream'],
  ])('refuses an announced 1 GB body for %s before it is sent', async (path, contentType) => {
    const request = startRequest(`${server.url}${path}`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${server.getAccessToken(chief)}`,
        'Content-Type': contentType,
        'Content-Length': 1e9,
      },
      signal: AbortSignal.timeout(10_000),
    });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(413);
  });

  it.each([
    ['as the body', deepArray],
    ['in a text field', `{"note":${deepObject}}`],
    ['in a list of unique items', `{"symptoms":[${deepArray},${deepArray}]}`],
  ])('refuses deep nesting %s', async (_, json) => {
    const validFields = JSON.stringify(createReadingInput(server)).slice(0, -1);
    const body = json.replace(/^\{/, `${validFields},`);
    const response = await server.as(chief).post('/readings').type('json').send(body);

    expect(response.body.code).toBe('validation_failed');
  });
});
