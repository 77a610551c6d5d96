import { beforeEach, describe, expect, it } from 'vitest';
import { createUniqueEmail } from '../../dev/scenario.js';
import { HOUR_MS } from '../../src/dates.js';
import { FAILED_LOGINS_PER_EMAIL, PASSWORD_RESETS_PER_EMAIL } from '../../src/rateLimits.js';
import { createAccountRequests, NEW_PASSWORD } from '../support/accountRequests.js';
import { useTestServer } from '../support/testServer.js';

const PAGE_PATH = '/links/password-reset';
const server = useTestServer();
const { login, requestResetToken, submitForm } = createAccountRequests(server);

const forgot = (email) => server.anonymous.post('/auth/forgot', { email });
const reset = (token, password = NEW_PASSWORD) =>
  server.anonymous.post('/auth/reset', { token, password });

let member;
beforeEach(async () => {
  ({ member } = (await server.createOrganisation({ people: { member: {} } })).people);
});

describe('POST /auth/forgot', () => {
  it('accepts an unknown email and sends nothing', async () => {
    await forgot(createUniqueEmail()).expect(202);
    await server.runDueJobs();
    expect(server.getMail()).toEqual([]);
  });

  it('voids the previous link', async () => {
    const firstToken = await requestResetToken(member);
    const secondToken = await requestResetToken(member);
    await reset(firstToken).expect(410);
    await reset(secondToken).expect(204);
  });

  it('limits the requests for one address', async () => {
    for (let index = 0; index < PASSWORD_RESETS_PER_EMAIL.points; index += 1) {
      await forgot(member.email).expect(202);
    }
    await forgot(member.email).expect(429);
  });

  it('delivers a working link after a long SMTP outage', async () => {
    server.smtpSink.setRefusalCode(451);
    await forgot(member.email);
    await server.runDueJobs();
    server.smtpSink.setRefusalCode(null);
    server.clock.advance(3 * HOUR_MS);
    await reset(await server.receiveLinkToken(member.email)).expect(204);
  });
});

describe('POST /auth/reset', () => {
  it('replaces the password', async () => {
    await reset(await requestResetToken(member)).expect(204);
    await login(member).expect(401);
    await login({ ...member, password: NEW_PASSWORD }).expect(200);
  });

  it('ends every sign-in', async () => {
    await reset(await requestResetToken(member));
    await server.as(member).get('/me').expect(401);
  });

  it('works once', async () => {
    const token = await requestResetToken(member);
    await reset(token).expect(204);
    const response = await reset(token).expect(410);
    expect(response.body.code).toBe('token_expired');
  });

  it('expires after 1 hour', async () => {
    const token = await requestResetToken(member);
    server.clock.advance(HOUR_MS);
    await reset(token).expect(410);
  });

  it('lifts the limit on failed logins', async () => {
    for (let index = 0; index < FAILED_LOGINS_PER_EMAIL.points; index += 1) {
      await login({ ...member, password: 'wrong password' });
    }
    await reset(await requestResetToken(member));
    await login({ ...member, password: NEW_PASSWORD }).expect(200);
  });

  it('matches a password however its accents are encoded', async () => {
    const password = 'crème brûlée';
    await reset(await requestResetToken(member), password.normalize('NFD'));
    await login({ ...member, password: password.normalize('NFC') }).expect(200);
  });
});

describe('POST /auth/reset/preview', () => {
  it('names the account without using the link', async () => {
    const token = await requestResetToken(member);
    await server.anonymous
      .post('/auth/reset/preview', { token })
      .expect(200, { email: member.email });
    await reset(token).expect(204);
  });
});

describe('the password reset page', () => {
  it('leaves the link working after a mail scanner opened it', async () => {
    const token = await requestResetToken(member);
    await server.anonymous.get(PAGE_PATH, { token }).expect(200);
    await reset(token).expect(204);
  });

  it('changes the password through its form', async () => {
    const token = await requestResetToken(member);
    await submitForm(PAGE_PATH, { token, password: NEW_PASSWORD }).expect(200, /Password changed/);
    await login({ ...member, password: NEW_PASSWORD }).expect(200);
  });

  it('shows an inline error for a short password and keeps the link', async () => {
    const token = await requestResetToken(member);
    await submitForm(PAGE_PATH, { token, password: 'short' }).expect(
      422,
      /Use at least 8 characters/,
    );
    await reset(token).expect(204);
  });

  it('offers a new link when the token is unknown', async () => {
    await server.anonymous
      .get(PAGE_PATH, { token: 'unknown' })
      .expect(410, /thermoroll:\/\/forgot-password/);
  });
});
