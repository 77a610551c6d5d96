import { describe, expect, it } from 'vitest';
import { createUniqueEmail } from '../../dev/scenario.js';
import { DAY_MS } from '../../src/dates.js';
import { REGISTRATIONS_PER_EMAIL } from '../../src/rateLimits.js';
import { buildRegistration, createAccountRequests } from '../support/accountRequests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const { acceptInvitation, getProfile, login, requestRegistration, sendInvitation } =
  createAccountRequests(server);

const postRegistration = (fields) =>
  server.anonymous.post('/auth/register-request', buildRegistration(fields));
const openLink = ({ token }) => server.anonymous.get('/auth/verify', { token });

describe('POST /auth/register-request', () => {
  it('creates no account before the link is opened', async () => {
    await login(await requestRegistration()).expect(401);
  });

  it('refuses an email that has an account, in any case', async () => {
    const { people } = await server.createOrganisation();
    const response = await postRegistration({ email: ` ${people.chief.email.toUpperCase()} ` });
    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'account_exists',
      message: 'Account already exists',
    });
  });

  it('accepts an email that only has an invitation', async () => {
    const { people } = await server.createOrganisation();
    const { email } = await sendInvitation(people.chief);
    await postRegistration({ email }).expect(202);
  });

  it.each([
    ['password', 'seven77'],
    ['timezone', 'Europe/Atlantis'],
    ['email', 'amara@example.org, other@example.org'],
    ['orgName', '   '],
  ])('refuses the %s %j', async (field, value) => {
    const response = await postRegistration({ [field]: value }).expect(422);
    expect(response.body).toMatchObject({ code: 'validation_failed', field });
  });

  it('voids the previous link', async () => {
    const first = await requestRegistration();
    const second = await requestRegistration({ email: first.email });
    await openLink(first).expect(410);
    await openLink(second).expect(200);
  });

  it('limits the emails to one address', async () => {
    const email = createUniqueEmail();
    for (let index = 0; index < REGISTRATIONS_PER_EMAIL.points; index += 1) {
      await postRegistration({ email }).expect(202);
    }
    await postRegistration({ email }).expect(429);
  });

  it('builds the link from the configured URL and not from the Host header', async () => {
    const email = createUniqueEmail();
    await postRegistration({ email }).set('Host', 'other.example').expect(202);
    await server.runDueJobs();
    expect(server.getMail(email)[0].text).toContain(`${server.url}/auth/verify?token=`);
  });
});

describe('GET /auth/verify', () => {
  it('creates the organisation with the applicant as its chief administrator', async () => {
    const registration = await requestRegistration();
    await openLink(registration).expect(200);
    expect(await getProfile(registration)).toMatchObject({
      person: { name: 'Amara Okafor', role: 'chiefAdmin', status: 'active' },
      organisation: {
        name: 'Harbour Bakery',
        type: 'company',
        timezone: 'Europe/Rome',
        feverThresholdC: 37.5,
        isPersonal: false,
      },
    });
  });

  it('names a personal organisation after the applicant', async () => {
    const registration = await requestRegistration({ isPersonal: true });
    await openLink(registration).expect(200);
    const { organisation } = await getProfile(registration);
    expect(organisation).toMatchObject({ name: 'Amara Okafor', type: 'other', isPersonal: true });
  });

  it('links to Login in the app', async () => {
    const response = await openLink(await requestRegistration());
    expect(response.text).toContain('href="thermoroll://login?email');
  });

  it('repeats the success page after a mail scanner opened the link', async () => {
    const registration = await requestRegistration();
    const scannerResponse = await openLink(registration).expect(200);
    server.clock.advance(2 * DAY_MS);
    await openLink(registration).expect(200, scannerResponse.text);
  });

  it('ignores tracking parameters that a mail system appends', async () => {
    const { token } = await requestRegistration();
    await server.anonymous.get('/auth/verify', { token, utm_source: 'mail' }).expect(200);
  });

  it('offers a new link after 24 hours', async () => {
    const registration = await requestRegistration();
    server.clock.advance(DAY_MS);
    const response = await openLink(registration).expect(410).expect('Content-Type', /html/);
    expect(response.text).toContain('href="thermoroll://register"');
  });

  it('shows the expired page without a token', async () => {
    await openLink({}).expect(410);
  });

  it('answers an invalid token parameter with a page', async () => {
    await openLink({ token: 'x'.repeat(501) })
      .expect(422)
      .expect('Content-Type', /html/);
  });

  it('explains when the email has gained an account meanwhile', async () => {
    const registration = await requestRegistration();
    const { people } = await server.createOrganisation();
    await acceptInvitation(await sendInvitation(people.chief, { email: registration.email }));
    const response = await openLink(registration).expect(409);
    expect(response.text).toContain('Account already exists');
  });
});
