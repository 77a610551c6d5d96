import { beforeEach, describe, expect, it } from 'vitest';
import { createUniqueEmail } from '../../dev/scenario.js';
import { BULK_INVITATIONS_PER_ORG, INVITATIONS_PER_EMAIL } from '../../src/rateLimits.js';
import { createAccountRequests } from '../support/accountRequests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const { acceptInvitation, sendInvitation } = createAccountRequests(server);

let groups, chief, pupil, leaver, asChief;
beforeEach(async () => {
  const created = await server.createOrganisation({
    groups: { a: {} },
    people: { pupil: { group: 'a', email: null }, leaver: { status: 'deactivated', email: null } },
  });
  ({
    groups,
    people: { chief, pupil, leaver },
  } = created);
  asChief = server.as(chief);
});

const getPerson = async (id) => (await asChief.get(`/people/${id}`).expect(200)).body;
const addPerson = async (fields) => (await asChief.post('/people', fields).expect(201)).body;

function postInvitation(fields) {
  const defaults = { name: 'Mei Lin', email: createUniqueEmail(), role: 'member' };
  return asChief.post('/invitations', { ...defaults, ...fields });
}

describe('POST /invitations', () => {
  it('adds an invited person whose invitation lasts 7 days', async () => {
    const { id, personId } = await sendInvitation(chief, { groupId: groups.a.id });
    expect(await getPerson(personId)).toMatchObject({
      status: 'invited',
      groupName: 'Group A',
      hasSignIn: false,
      invitation: { id, expiresAt: '2026-03-18T09:00:00.000Z' },
    });
  });

  it('names the inviter, organisation, group and role in the email', async () => {
    const { email } = await sendInvitation(chief, { groupId: groups.a.id, role: 'groupAdmin' });
    const [{ text }] = server.getMail(email);
    expect(text).toContain('Chief has invited you');
    expect(text).toContain(
      'Organisation: Riverside School\nGroup: Group A\nRole: Group administrator',
    );
  });

  it('resends to the same person and voids the previous link', async () => {
    const first = await sendInvitation(chief);
    const second = await sendInvitation(chief, { email: first.email.toUpperCase() });
    expect(second.personId).toBe(first.personId);
    await acceptInvitation(first).expect(410);
    await acceptInvitation(second).expect(200);
  });

  it("does not replace an invited person with a sibling at the parent's email", async () => {
    const { email, personId } = await sendInvitation(chief, { name: 'Mei Lin' });
    const input = { name: 'Kai Lin', email, role: 'member' };
    const response = await server.as(chief).post('/invitations', input).expect(422);
    expect(response.body.code).toBe('email_taken');
    expect(await getPerson(personId)).toMatchObject({ name: 'Mei Lin' });
  });

  it('keeps a person without a sign-in active and in their group', async () => {
    const { email } = await sendInvitation(chief, { personId: pupil.id });
    expect(await getPerson(pupil.id)).toMatchObject({
      status: 'active',
      groupId: groups.a.id,
      email,
    });
  });

  it("adds a parent beside the pupil who is listed with the parent's email", async () => {
    const child = await addPerson({ name: 'Tom Lin', email: createUniqueEmail() });
    const { personId } = await sendInvitation(chief, { name: 'Mei Lin', email: child.email });
    expect(personId).not.toBe(child.id);
    expect((await getPerson(child.id)).name).toBe('Tom Lin');
  });

  it('refuses an email at which someone else is invited', async () => {
    const { email } = await sendInvitation(chief);
    const response = await postInvitation({ personId: pupil.id, email }).expect(422);
    expect(response.body.code).toBe('email_taken');
  });

  it('refuses an email that has an account in another organisation', async () => {
    const other = await server.createOrganisation();
    await postInvitation({ email: other.people.chief.email }).expect(409);
  });

  it('refuses a person who already has a sign-in', async () => {
    await postInvitation({ personId: chief.id }).expect(409);
  });

  it('refuses a deactivated person', async () => {
    const response = await postInvitation({ personId: leaver.id }).expect(422);
    expect(response.body.code).toBe('person_not_active');
  });

  it("does not find another organisation's group", async () => {
    const other = await server.createOrganisation({ groups: { a: {} } });
    await postInvitation({ groupId: other.groups.a.id }).expect(404);
  });

  it('limits the invitations to one address', async () => {
    const email = createUniqueEmail();
    for (let index = 0; index < INVITATIONS_PER_EMAIL.points; index += 1) {
      await postInvitation({ email }).expect(201);
    }
    await postInvitation({ email }).expect(429);
  });
});

describe('DELETE /invitations/:id', () => {
  it('voids the link and removes the invited person', async () => {
    const invitation = await sendInvitation(chief);
    await asChief.delete(`/invitations/${invitation.id}`).expect(204);
    await acceptInvitation(invitation).expect(410);
    await asChief.get(`/people/${invitation.personId}`).expect(404);
  });

  it('succeeds when repeated', async () => {
    const { id } = await sendInvitation(chief);
    await asChief.delete(`/invitations/${id}`).expect(204);
    await asChief.delete(`/invitations/${id}`).expect(204);
  });

  it('keeps an active person', async () => {
    const { id } = await sendInvitation(chief, { personId: pupil.id });
    await asChief.delete(`/invitations/${id}`).expect(204);
    expect(await getPerson(pupil.id)).toMatchObject({ status: 'active', invitation: null });
  });

  it('leaves a newer invitation of the same person alone', async () => {
    const first = await sendInvitation(chief);
    const second = await sendInvitation(chief, { email: first.email });
    await asChief.delete(`/invitations/${first.id}`).expect(204);
    await acceptInvitation(second).expect(200);
  });

  it('cancels an email that is still queued', async () => {
    const { body } = await postInvitation();
    await asChief.delete(`/invitations/${body.id}`);
    await server.runDueJobs();
    expect(server.getMail()).toEqual([]);
  });

  it("does not find another organisation's invitation", async () => {
    const other = await server.createOrganisation();
    const { id } = await sendInvitation(other.people.chief);
    await asChief.delete(`/invitations/${id}`).expect(404);
  });
});

describe('POST /invitations/bulk', () => {
  const inviteEveryone = () => asChief.post('/invitations/bulk');

  it('emails everyone who has an email and has not joined', async () => {
    const invited = await sendInvitation(chief);
    const added = await addPerson({ name: 'Tom', email: createUniqueEmail() });
    await inviteEveryone().expect(200, { invitedCount: 2, skippedCount: 0 });
    await server.runDueJobs();
    expect(server.getMail(invited.email)).toHaveLength(2);
    expect(server.getMail(added.email)).toHaveLength(1);
  });

  it('skips siblings who share an address', async () => {
    const email = createUniqueEmail();
    await addPerson({ name: 'Tom', email });
    await addPerson({ name: 'Ann', email });
    await inviteEveryone().expect(200, { invitedCount: 0, skippedCount: 2 });
  });

  it('skips an address that has an account', async () => {
    await addPerson({ name: 'Tom', email: chief.email });
    await inviteEveryone().expect(200, { invitedCount: 0, skippedCount: 1 });
  });

  it('is limited per organisation', async () => {
    for (let index = 0; index < BULK_INVITATIONS_PER_ORG.points; index += 1) {
      await inviteEveryone().expect(200);
    }
    await inviteEveryone().expect(429);
  });
});
