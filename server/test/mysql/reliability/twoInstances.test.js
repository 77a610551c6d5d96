import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUniqueEmail } from '../../../dev/scenario.js';
import { FAILED_LOGINS_PER_EMAIL } from '../../../src/rateLimits.js';
import { startServerProcess, waitUntil } from '../../support/reliability/serverProcess.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

beforeEach(() => server.clock.set(new Date()));

function startInstances() {
  return Promise.all([startServerProcess(server), startServerProcess(server)]);
}

describe('two instances on one database', () => {
  it('send each queued email once', async () => {
    const emails = Array.from({ length: 60 }, () => createUniqueEmail('invitee'));
    const { people } = await server.createOrganisation({
      people: Object.fromEntries(emails.map((email) => [email, { email, status: 'invited' }])),
    });
    const instances = await startInstances();

    await server.as(people.chief).post('/invitations/bulk').expect(200);
    await waitUntil(async () =>
      expect(await server.database('jobs').where({ status: 'queued' })).toEqual([]),
    );
    await Promise.all(instances.map((instance) => instance.stop('SIGTERM')));

    expect(
      server
        .getMail()
        .map(({ to }) => to.value[0].address)
        .sort(),
    ).toEqual(emails.sort());
  });

  it('share the limit on failed logins', async () => {
    const { email, password } = (await server.createOrganisation()).people.chief;
    const instances = await startInstances();
    const postLogin = ({ url }, body) => supertest(url).post('/auth/login').send(body);

    for (let index = 0; index < FAILED_LOGINS_PER_EMAIL.points; index += 1) {
      await postLogin(instances[index % 2], { email, password: 'incorrect' }).expect(401);
    }
    const responses = await Promise.all(
      instances.map((instance) => postLogin(instance, { email, password })),
    );

    expect(responses.map(({ status }) => status)).toEqual([429, 429]);
  });
});
