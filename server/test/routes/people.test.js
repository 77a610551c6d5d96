import { beforeEach, describe, expect, it } from 'vitest';
import { createAccountRequests } from '../support/accountRequests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const { login } = createAccountRequests(server);

let groups, people, asChief;
beforeEach(async () => {
  ({ groups, people } = await server.createOrganisation({
    groups: { a: {}, b: {}, c: {} },
    people: {
      admin: { role: 'groupAdmin', group: 'a', administers: ['a', 'c'] },
      member: { group: 'a', referenceNumber: 'A-1' },
      pupil: { group: 'a', hasAccount: false },
      invitee: { status: 'invited' },
    },
  }));
  asChief = server.as(people.chief);
});

const patchPerson = (person, changes) => asChief.patch(`/people/${person.id}`, changes);

async function listAdministeredNames(person) {
  const { body } = await server.as(person).get('/me').expect(200);
  return body.administeredGroups.map(({ name }) => name);
}

describe('POST /people', () => {
  it('adds an active member without a sign-in and sends nothing', async () => {
    const input = {
      name: ' Tom ',
      groupId: groups.a.id,
      email: ' Pat@Example.org',
      referenceNumber: '00417',
    };
    const response = await asChief.post('/people', input).expect(201);
    await server.runDueJobs();
    expect(response.body).toMatchObject({
      name: 'Tom',
      email: 'pat@example.org',
      referenceNumber: '00417',
      role: 'member',
      status: 'active',
      hasSignIn: false,
    });
    expect(server.getMail()).toEqual([]);
  });

  it('refuses a reference number in use, in any case', async () => {
    const response = await asChief.post('/people', { name: 'Tom', referenceNumber: 'a-1' });
    expect(response.body.code).toBe('reference_number_taken');
  });

  it('does not find a deleted group', async () => {
    await asChief.delete(`/groups/${groups.b.id}`).expect(204);
    await asChief.post('/people', { name: 'Tom', groupId: groups.b.id }).expect(404);
  });

  it('turns a personal organisation into an ordinary one', async () => {
    const asOwner = server.as((await server.createOrganisation({ isPersonal: true })).people.chief);
    await asOwner.post('/people', { name: 'Tom' }).expect(201);
    expect((await asOwner.get('/me')).body.organisation.isPersonal).toBe(false);
  });
});

describe('PATCH /people/:id', () => {
  it('changes only the given fields', async () => {
    const response = await patchPerson(people.member, { name: 'Mei', groupId: null }).expect(200);
    expect(response.body).toMatchObject({ name: 'Mei', groupId: null, referenceNumber: 'A-1' });
  });

  it('changes the email of a person without a sign-in', async () => {
    const response = await patchPerson(people.pupil, { email: null }).expect(200);
    expect(response.body.email).toBeNull();
  });

  it('refuses to change the email of a person with a sign-in', async () => {
    const response = await patchPerson(people.member, { email: 'new@example.org' }).expect(422);
    expect(response.body.field).toBe('email');
  });

  it('refuses to remove the email of an invited person', async () => {
    await patchPerson(people.invitee, { email: null }).expect(422);
  });

  it('is refused to a member who promotes themselves', async () => {
    await server
      .as(people.member)
      .patch(`/people/${people.member.id}`, { role: 'chiefAdmin' })
      .expect(403);
  });
});

describe('administered groups', () => {
  it("gain a promoted member's group", async () => {
    await patchPerson(people.member, { role: 'groupAdmin' });
    expect(await listAdministeredNames(people.member)).toEqual(['Group A']);
  });

  it('follow an administrator who moves', async () => {
    await patchPerson(people.admin, { groupId: groups.b.id });
    expect(await listAdministeredNames(people.admin)).toEqual(['Group B', 'Group C']);
  });

  it('stay as edited when an administrator moves from a group they do not manage', async () => {
    await asChief.patch(`/groups/${groups.a.id}`, { adminIds: [] });
    await patchPerson(people.admin, { groupId: groups.b.id });
    expect(await listAdministeredNames(people.admin)).toEqual(['Group C']);
  });

  it('gain the first group of an administrator who had none', async () => {
    await patchPerson(people.member, { role: 'groupAdmin', groupId: null });
    await patchPerson(people.member, { groupId: groups.b.id });
    expect(await listAdministeredNames(people.member)).toEqual(['Group B']);
  });

  it('all end with a demotion', async () => {
    await patchPerson(people.admin, { role: 'member' });
    expect(await listAdministeredNames(people.admin)).toEqual([]);
  });
});

describe('deactivation', () => {
  it('stops an existing access token at once', async () => {
    await patchPerson(people.member, { status: 'deactivated' }).expect(200);
    const response = await server.as(people.member).get('/me').expect(401);
    expect(response.body.code).toBe('invalid_token');
  });

  it('is reversible, with a new sign-in', async () => {
    await patchPerson(people.member, { status: 'deactivated' });
    await patchPerson(people.member, { status: 'active' });
    await server.as(people.member).get('/me').expect(401);
    await login(people.member).expect(200);
  });
});

describe('the last chief administrator', () => {
  it.each([{ role: 'member' }, { role: 'groupAdmin' }, { status: 'deactivated' }])(
    'cannot get %j',
    async (changes) => {
      const response = await patchPerson(people.chief, changes).expect(422);
      expect(response.body.code).toBe('last_chief_admin');
    },
  );

  it.each(['invitee', 'pupil'])('is not replaced by the %s, who cannot sign in', async (key) => {
    await patchPerson(people[key], { role: 'chiefAdmin' }).expect(200);
    await patchPerson(people.chief, { role: 'member' }).expect(422);
  });

  it('can step down after appointing another, and loses access at once', async () => {
    await patchPerson(people.member, { role: 'chiefAdmin' });
    await patchPerson(people.chief, { role: 'member' }).expect(200);
    await asChief.get('/people').expect(403);
  });
});
