import { beforeEach, describe, expect, it } from 'vitest';
import { createUniqueEmail } from '../../dev/scenario.js';
import { createAccountRequests } from '../support/accountRequests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const { acceptInvitation, login, requestRegistration, sendInvitation } =
  createAccountRequests(server);

let people, asChief;
beforeEach(async () => {
  ({ people } = await server.createOrganisation({
    groups: { a: {} },
    people: { admin: { role: 'groupAdmin', group: 'a' } },
  }));
  asChief = server.as(people.chief);
});

describe('PATCH /organisation', () => {
  it('changes the settings for everyone', async () => {
    const changes = {
      name: 'Harbour Bakery',
      type: 'company',
      feverThresholdC: 37.3,
      timezone: 'Asia/Taipei',
    };
    const response = await asChief.patch('/organisation', changes).expect(200);
    expect(response.body).toMatchObject(changes);
    expect((await server.as(people.admin).get('/me')).body.organisation).toEqual(response.body);
  });

  it('accepts every threshold from 37.0 to 38.5', async () => {
    for (let tenths = 370; tenths <= 385; tenths += 1) {
      await asChief.patch('/organisation', { feverThresholdC: tenths / 10 }).expect(200);
    }
  });

  it.each([
    ['feverThresholdC', 36.9],
    ['feverThresholdC', 38.6],
    ['feverThresholdC', 37.55],
    ['timezone', 'Mars/Olympus'],
  ])('refuses the %s %j', async (field, value) => {
    const response = await asChief.patch('/organisation', { [field]: value }).expect(422);
    expect(response.body).toMatchObject({ code: 'validation_failed', field });
  });

  it('is refused to a group administrator', async () => {
    await server.as(people.admin).patch('/organisation', { name: 'Mine' }).expect(403);
  });
});

describe('DELETE /organisation', () => {
  const deleteOrganisation = (name = 'Riverside School') =>
    asChief.delete('/organisation', { name });

  it("ends everyone's sign-in", async () => {
    await deleteOrganisation().expect(204);
    await server.as(people.admin).get('/me').expect(401);
    await login(people.admin).expect(401);
  });

  it('frees the emails', async () => {
    await deleteOrganisation();
    const { token } = await requestRegistration({ email: people.admin.email });
    await server.anonymous.get('/auth/verify', { token }).expect(200);
  });

  it("erases the founder's registration when another chief administrator asks", async () => {
    const founder = await requestRegistration();
    const openLink = () => server.anonymous.get('/auth/verify', { token: founder.token });
    await openLink().expect(200);
    const asFounder = server.withToken((await login(founder)).body.accessToken);
    const email = createUniqueEmail();
    await asFounder.post('/invitations', { name: 'Deputy', email, role: 'chiefAdmin' });
    const { body: tokens } = await acceptInvitation({
      token: await server.receiveLinkToken(email),
    });

    const asDeputy = server.withToken(tokens.accessToken);
    await asDeputy.delete('/organisation', { name: founder.orgName }).expect(204);

    await openLink().expect(410);
  });

  it('voids its invitations', async () => {
    const invitation = await sendInvitation(people.chief);
    await deleteOrganisation();
    await acceptInvitation(invitation).expect(410);
  });

  it('leaves an organisation of the same name alone', async () => {
    const other = await server.createOrganisation();
    await deleteOrganisation();
    await server.as(other.people.chief).get('/me').expect(200);
  });

  it('refuses a wrong name', async () => {
    const response = await deleteOrganisation('Riverside').expect(422);
    expect(response.body.field).toBe('name');
    await asChief.get('/me').expect(200);
  });
});
