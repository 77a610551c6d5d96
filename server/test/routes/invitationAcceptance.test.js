import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/dates.js';
import { createAccountRequests, NEW_PASSWORD } from '../support/accountRequests.js';
import { useTestServer } from '../support/testServer.js';

const PAGE_PATH = '/links/invitation';
const server = useTestServer();
const { acceptInvitation, getProfile, sendInvitation, submitForm } = createAccountRequests(server);

let groups, people;
beforeEach(async () => {
  ({ groups, people } = await server.createOrganisation({
    groups: { a: {}, b: {} },
    people: { pupil: { group: 'a', email: null } },
  }));
});

const invite = (fields) => sendInvitation(people.chief, { groupId: groups.a.id, ...fields });
const getInviteeProfile = ({ email }) => getProfile({ email, password: NEW_PASSWORD });
const updateInvitee = ({ personId }, changes) =>
  server.as(people.chief).patch(`/people/${personId}`, changes).expect(200);

describe('POST /invitations/preview', () => {
  it('names the organisation, group and role', async () => {
    const { token, email } = await invite();
    const expectedBody = {
      orgName: 'Riverside School',
      groupName: 'Group A',
      role: 'member',
      name: 'Mei Lin',
      email,
    };
    await server.anonymous.post('/invitations/preview', { token }).expect(200, expectedBody);
  });
});

describe('POST /invitations/accept', () => {
  it('signs the invitee in as an active person under their chosen name', async () => {
    const { body } = await acceptInvitation(await invite(), 'Lin Mei').expect(200);
    const response = await server.withToken(body.accessToken).get('/me');
    expect(response.body.person).toMatchObject({
      name: 'Lin Mei',
      status: 'active',
      groupId: groups.a.id,
      hasSignIn: true,
      invitation: null,
    });
  });

  it('makes an invited group administrator manage their group', async () => {
    const invitation = await invite({ role: 'groupAdmin' });
    await acceptInvitation(invitation);
    const { administeredGroups } = await getInviteeProfile(invitation);
    expect(administeredGroups).toMatchObject([{ id: groups.a.id }]);
  });

  it('gives a person without a sign-in access to their existing record', async () => {
    const invitation = await invite({ personId: people.pupil.id });
    await acceptInvitation(invitation);
    expect((await getInviteeProfile(invitation)).person.id).toBe(people.pupil.id);
  });

  it('applies a role and group that were edited after the email was sent', async () => {
    const invitation = await invite({ role: 'chiefAdmin' });
    await updateInvitee(invitation, { role: 'member', groupId: groups.b.id });
    await acceptInvitation(invitation);
    const { person } = await getInviteeProfile(invitation);
    expect(person).toMatchObject({ role: 'member', groupId: groups.b.id });
  });

  it('works once', async () => {
    const invitation = await invite();
    await acceptInvitation(invitation).expect(200);
    await acceptInvitation(invitation).expect(410);
  });

  it('expires after 7 days', async () => {
    const invitation = await invite();
    server.clock.advance(7 * DAY_MS);
    const response = await acceptInvitation(invitation).expect(410);
    expect(response.body.code).toBe('token_expired');
  });

  it.each([{ status: 'deactivated' }, { email: 'corrected@example.org' }])(
    'is voided by the change %j',
    async (changes) => {
      const invitation = await invite();
      await updateInvitee(invitation, changes);
      await acceptInvitation(invitation).expect(410);
    },
  );

  it('refuses an email that has joined another organisation meanwhile', async () => {
    const invitation = await invite();
    const other = await server.createOrganisation();
    await acceptInvitation(await sendInvitation(other.people.chief, { email: invitation.email }));
    await acceptInvitation(invitation).expect(409);
  });
});

describe('the invitation page', () => {
  it('links to the invitation in the app', async () => {
    const { token } = await invite();
    await server.anonymous
      .get(PAGE_PATH, { token })
      .expect(200, new RegExp(`thermoroll://invitation\\?token=${token}`));
  });

  it('leaves the link working after a mail scanner opened it', async () => {
    const invitation = await invite();
    await server.anonymous.get(PAGE_PATH, { token: invitation.token }).expect(200);
    await acceptInvitation(invitation).expect(200);
  });

  it('accepts the invitation through its form', async () => {
    const invitation = await invite();
    const fields = { token: invitation.token, name: '林美', password: NEW_PASSWORD };
    await submitForm(PAGE_PATH, fields).expect(200, /joined Riverside School/);
    expect((await getInviteeProfile(invitation)).person.name).toBe('林美');
  });

  it('keeps the typed name, but not the password, beside an inline error', async () => {
    const { token } = await invite();
    const response = await submitForm(PAGE_PATH, { token, name: 'Lin Mei', password: 'qwerty' });
    expect(response.status).toBe(422);
    expect(response.text).toContain('value="Lin Mei"');
    expect(response.text).not.toContain('qwerty');
  });

  it('refuses a blank name', async () => {
    const { token } = await invite();
    await submitForm(PAGE_PATH, { token, name: ' ', password: NEW_PASSWORD }).expect(
      422,
      /Enter your name/,
    );
  });

  it('says whom to ask when the link has expired', async () => {
    await server.anonymous
      .get(PAGE_PATH, { token: 'unknown' })
      .expect(410, /Ask your administrator/);
  });
});
