import { beforeEach, describe, expect, it } from 'vitest';
import { FAILED_LOGINS_PER_EMAIL } from '../../src/rateLimits.js';
import { createAccountRequests, NEW_PASSWORD } from '../support/accountRequests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const { login, requestResetToken } = createAccountRequests(server);

let admin, asAdmin;
beforeEach(async () => {
  const { people } = await server.createOrganisation({
    groups: { a: { measurementWeekdays: [1, 2] }, b: {} },
    people: { admin: { role: 'groupAdmin', group: 'a', administers: ['b'] } },
  });
  admin = people.admin;
  asAdmin = server.as(admin);
});

describe('GET /me', () => {
  it('answers concurrent requests each for its own caller', async () => {
    const { people } = await server.createOrganisation({
      people: { mei: {}, former: { status: 'deactivated' } },
    });
    const callers = [people.mei, people.former, admin, people.chief, people.mei];

    const responses = await Promise.all(callers.map((person) => server.as(person).get('/me')));

    expect(responses.map(({ body }) => body.person?.id ?? body.code)).toEqual([
      people.mei.id,
      'invalid_token',
      admin.id,
      people.chief.id,
      people.mei.id,
    ]);
  });

  it('returns the person, organisation, own group and administered groups', async () => {
    const response = await asAdmin.get('/me').expect(200);
    expect(response.body).toMatchObject({
      person: { id: admin.id, email: admin.email, hasSignIn: true },
      organisation: { name: 'Riverside School', feverThresholdC: 37.5 },
      group: { name: 'Group A', dailyDeadline: '10:00', measurementWeekdays: [1, 2] },
      administeredGroups: [{ name: 'Group B' }],
    });
  });
});

describe('PATCH /me', () => {
  it('changes the name and preferences', async () => {
    const changes = { name: 'Sam', reminderTime: '07:45', feverAlertsEnabled: false };
    const response = await asAdmin.patch('/me', changes).expect(200);
    expect(response.body.person).toMatchObject(changes);
  });

  it('turns the reminder off with null', async () => {
    await asAdmin.patch('/me', { reminderTime: '07:45' });
    const response = await asAdmin.patch('/me', { reminderTime: null });
    expect(response.body.person).toMatchObject({ name: 'Admin', reminderTime: null });
  });

  it('accepts an empty body', async () => {
    await asAdmin.patch('/me', {}).expect(200);
  });

  it('refuses a role', async () => {
    await asAdmin.patch('/me', { role: 'chiefAdmin' }).expect(422);
  });
});

describe('POST /me/password', () => {
  const changePassword = (currentPassword = admin.password) =>
    asAdmin.post('/me/password', { currentPassword, newPassword: NEW_PASSWORD });

  it('replaces the password', async () => {
    await changePassword().expect(204);
    await login(admin).expect(401);
    await login({ ...admin, password: NEW_PASSWORD }).expect(200);
  });

  it('ends other sign-ins', async () => {
    const { body: otherTokens } = await login(admin);
    await changePassword();
    await server.withToken(otherTokens.accessToken).get('/me').expect(401);
  });

  it("keeps the caller's tokens working", async () => {
    const { accessToken, refreshToken } = (await login(admin)).body;
    const client = server.withToken(accessToken);
    await client.post('/me/password', {
      currentPassword: admin.password,
      newPassword: NEW_PASSWORD,
    });
    await client.get('/me').expect(200);
    await server.anonymous.post('/auth/refresh', { refreshToken }).expect(200);
  });

  it('voids a password reset link', async () => {
    const token = await requestResetToken(admin);
    await changePassword();
    await server.anonymous.post('/auth/reset/preview', { token }).expect(410);
  });

  it('refuses a wrong current password and keeps the sign-in', async () => {
    const response = await changePassword('wrong password').expect(401);
    expect(response.body.code).toBe('invalid_credentials');
    await asAdmin.get('/me').expect(200);
  });

  it('shares the limit on failed logins', async () => {
    for (let index = 0; index < FAILED_LOGINS_PER_EMAIL.points; index += 1) {
      await changePassword('wrong password').expect(401);
    }
    await login(admin).expect(429);
  });
});
