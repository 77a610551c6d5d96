import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAccountRequests } from '../support/accountRequests.js';
import { createSchool, editReading, recordReading, TODAY } from '../support/readings.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const { login, sendInvitation, submitForm } = createAccountRequests(server);

let people, asChief;
beforeEach(async () => {
  ({ people } = await createSchool(server));
  asChief = server.as(people.chief);
});

describe('DELETE /me', () => {
  const deleteMe = (person) => server.as(person).delete('/me', { password: person.password });

  it('ends the sign-in and frees the email', async () => {
    await deleteMe(people.ana).expect(204);
    await server.as(people.ana).get('/me').expect(401);
    await login(people.ana).expect(401);
    await sendInvitation(people.chief, { email: people.ana.email });
  });

  it('keeps readings without the name, reference number or notes', async () => {
    const reading = await recordReading(server, people.ana, { note: 'After my insulin' });
    await editReading(server, people.ana, reading, { note: 'After lunch' }).expect(200);
    await deleteMe(people.ana);
    const response = await asChief.get(`/readings/${reading.id}`).expect(200);
    expect(response.body).toMatchObject({
      valueC: 36.6,
      personName: 'Deleted person',
      referenceNumber: null,
      note: '',
      revisions: [{ changedByName: 'Deleted person', previous: { note: '' } }],
    });
  });

  it('erases itineraries', async () => {
    const itinerary = {
      id: randomUUID(),
      place: 'Lisbon',
      startDate: TODAY,
      endDate: TODAY,
      updatedAt: server.clock.now(),
    };
    await server.as(people.ana).post('/itineraries', itinerary).expect(201);
    await deleteMe(people.ana);
    const response = await asChief.get('/itineraries', { personId: people.ana.id }).expect(200);
    expect(response.body.items).toEqual([]);
  });

  it('removes the person from lists and from their groups', async () => {
    await deleteMe(people.admin);
    const { body: peoplePage } = await asChief.get('/people');
    const { body: groupPage } = await asChief.get('/groups');
    expect(peoplePage.items.map(({ id }) => id)).not.toContain(people.admin.id);
    expect(groupPage.items[0]).toMatchObject({ adminIds: [], personCount: 3 });
  });

  it('cannot be undone by reactivation', async () => {
    await deleteMe(people.ana);
    await asChief.patch(`/people/${people.ana.id}`, { status: 'active' }).expect(404);
  });

  it('refuses a wrong password', async () => {
    await deleteMe({ ...people.ana, password: 'wrong password' }).expect(401);
    await login(people.ana).expect(200);
  });

  it('refuses the last chief administrator', async () => {
    const response = await deleteMe(people.chief).expect(422);
    expect(response.body.code).toBe('last_chief_admin');
  });

  it('deletes a personal organisation with its owner', async () => {
    const personal = await server.createOrganisation({ isPersonal: true });
    await deleteMe(personal.people.chief).expect(204);
    const { organisations } = server.dependencies.repositories;
    expect(await organisations.findById(personal.organisation.id)).toBeUndefined();
  });
});

describe('the account deletion page', () => {
  const submit = ({ email, password }, fields) =>
    submitForm('/account-deletion', { email, password, ...fields });

  it('is public', async () => {
    await server.anonymous.get('/account-deletion').expect(200, /Delete your account/);
  });

  it('deletes a deactivated account', async () => {
    await asChief.patch(`/people/${people.ana.id}`, { status: 'deactivated' });
    await submit(people.ana).expect(200, /Account deleted/);
    await login(people.ana).expect(401);
  });

  it('shows an inline error for a wrong password', async () => {
    await submit({ ...people.ana, password: 'wrong' }).expect(
      401,
      /email and password don’t match/,
    );
  });

  it("asks the last chief administrator for the organisation's name", async () => {
    await submit(people.chief).expect(422, /name="orgName"/);
  });

  it('keeps the organisation when the typed name is wrong', async () => {
    await submit(people.chief, { orgName: 'Riverside' }).expect(
      422,
      /isn’t your organisation’s name/,
    );
    await login(people.chief).expect(200);
  });

  it('deletes the organisation once its last chief administrator types its name', async () => {
    await submit(people.chief, { orgName: 'Riverside School' }).expect(200);
    await login(people.ana).expect(401);
  });

  it("deletes only a member's own account when they send the organisation's name", async () => {
    await submit(people.ana, { orgName: 'Riverside School' }).expect(200);
    await login(people.chief).expect(200);
  });
});

describe('the privacy page', () => {
  it('is public', async () => {
    await server.anonymous
      .get('/privacy')
      .expect('Content-Type', /html/)
      .expect(200, /Who can see it/);
  });
});
