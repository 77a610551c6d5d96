import { describe, expect, it } from 'vitest';
import { createAccountRequests, NEW_PASSWORD } from '../support/accountRequests.js';
import { useTestServer } from '../support/testServer.js';

const ROUND_COUNT = 15;
const server = useTestServer();
const { acceptInvitation, login, requestRegistration, requestResetToken, sendInvitation } =
  createAccountRequests(server);

async function getSortedStatuses(requests) {
  const responses = await Promise.all(requests);
  return responses.map(({ status }) => status).sort();
}

async function repeat(runRound) {
  for (let index = 0; index < ROUND_COUNT; index += 1) await runRound();
}

describe('concurrent requests', () => {
  it.each([{ role: 'member' }, { status: 'deactivated' }])(
    'leave one of two chief administrators who give each other %j',
    (changes) =>
      repeat(async () => {
        const { organisation, people } = await server.createOrganisation({
          people: { deputy: { role: 'chiefAdmin' } },
        });
        await Promise.all([
          server.as(people.chief).patch(`/people/${people.deputy.id}`, changes),
          server.as(people.deputy).patch(`/people/${people.chief.id}`, changes),
        ]);
        const match = { org_id: organisation.id, role: 'chiefAdmin', status: 'active' };
        expect(await server.database('people').where(match)).toHaveLength(1);
      }),
  );

  it('either delete a group or move someone into it, never both', () =>
    repeat(async () => {
      const { groups, people } = await server.createOrganisation({
        groups: { a: {} },
        people: { member: {} },
      });
      const asChief = server.as(people.chief);
      const statuses = await getSortedStatuses([
        asChief.delete(`/groups/${groups.a.id}`),
        asChief.patch(`/people/${people.member.id}`, { groupId: groups.a.id }),
      ]);
      expect(statuses).toBeOneOf([
        [200, 422],
        [204, 404],
      ]);
    }));

  it('create one organisation from one verification link', async () => {
    const { token, email } = await requestRegistration();
    const openLink = () => server.anonymous.get('/auth/verify', { token });
    expect(await getSortedStatuses([openLink(), openLink(), openLink()])).toEqual([200, 200, 200]);
    expect(await server.database('people').where({ email })).toHaveLength(1);
  });

  it('accept an invitation once', async () => {
    const { people } = await server.createOrganisation();
    const invitation = await sendInvitation(people.chief);
    const requests = [acceptInvitation(invitation), acceptInvitation(invitation)];
    expect(await getSortedStatuses(requests)).toEqual([200, 410]);
  });

  it('give one email one account across organisations', async () => {
    const first = await sendInvitation((await server.createOrganisation()).people.chief);
    const second = await sendInvitation((await server.createOrganisation()).people.chief, {
      email: first.email,
    });
    const statuses = await getSortedStatuses([acceptInvitation(first), acceptInvitation(second)]);
    expect(statuses).toEqual([200, 409]);
  });

  it('add one person for an invitation that is submitted twice', async () => {
    const { people } = await server.createOrganisation();
    const input = { name: 'Mei Lin', email: `mei.${people.chief.email}`, role: 'member' };
    const invite = () => server.as(people.chief).post('/invitations', input).expect(201);
    const [first, second] = await Promise.all([invite(), invite()]);
    expect(first.body.personId).toBe(second.body.personId);
  });

  it('use a password reset link once', async () => {
    const token = await requestResetToken((await server.createOrganisation()).people.chief);
    const reset = () => server.anonymous.post('/auth/reset', { token, password: NEW_PASSWORD });
    expect(await getSortedStatuses([reset(), reset()])).toEqual([204, 410]);
  });

  it('leave no sign-in with the old password after a reset', async () => {
    const { chief } = (await server.createOrganisation()).people;
    const token = await requestResetToken(chief);
    const reset = server.anonymous
      .post('/auth/reset', { token, password: NEW_PASSWORD })
      .expect(204);
    const [, { body: tokens }] = await Promise.all([reset, login(chief)]);
    await server.withToken(tokens.accessToken).get('/me').expect(401);
  });

  it('either reset a password or change it, never both', async () => {
    const { chief } = (await server.createOrganisation()).people;
    const token = await requestResetToken(chief);
    const input = { currentPassword: chief.password, newPassword: 'another new password' };
    const responses = await Promise.all([
      server.anonymous.post('/auth/reset', { token, password: NEW_PASSWORD }),
      server.as(chief).post('/me/password', input),
    ]);
    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });

  it('all succeed when they refresh with one token', async () => {
    const { body: tokens } = await login((await server.createOrganisation()).people.chief);
    const refresh = () =>
      server.anonymous.post('/auth/refresh', { refreshToken: tokens.refreshToken });
    expect(await getSortedStatuses(Array.from({ length: 5 }, refresh))).toEqual(Array(5).fill(200));
  });
});
