import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/dates.js';
import { FAILED_LOGINS_PER_EMAIL } from '../../src/rateLimits.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const login = ({ email, password }) => server.anonymous.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => server.anonymous.post('/auth/refresh', { refreshToken });
const getMe = ({ accessToken }) => server.withToken(accessToken).get('/me');

async function createMember(fields = {}) {
  const { people } = await server.createOrganisation({ people: { member: fields } });
  return people.member;
}

async function signIn(person) {
  const response = await login(person ?? (await createMember())).expect(200);
  return response.body;
}

async function failLogins(person, failureCount) {
  for (let index = 0; index < failureCount; index += 1) {
    await login({ ...person, password: 'wrong password' }).expect(401);
  }
}

describe('POST /auth/login', () => {
  it('returns an access token that identifies the person', async () => {
    const member = await createMember();
    const response = await getMe(await signIn(member));
    expect(response.body.person.id).toBe(member.id);
  });

  it('ignores case and surrounding spaces in the email', async () => {
    const member = await createMember();
    await login({ ...member, email: ` ${member.email.toUpperCase()} ` }).expect(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const member = await createMember();
    const wrongPassword = await login({ ...member, password: 'wrong password' }).expect(401);
    const unknownEmail = await login({ ...member, email: `x${member.email}` }).expect(401);
    expect(wrongPassword.body.code).toBe('invalid_credentials');
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('reveals a deactivation only after the correct password', async () => {
    const member = await createMember({ status: 'deactivated' });
    await login({ ...member, password: 'wrong password' }).expect(401);
    const response = await login(member).expect(403);
    expect(response.body.code).toBe('account_deactivated');
  });

  it('refuses even the correct password after too many failures', async () => {
    const member = await createMember();
    await failLogins(member, FAILED_LOGINS_PER_EMAIL.points);
    const response = await login(member).expect(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('lets others on the same IP address sign in while one account is limited', async () => {
    await failLogins(await createMember(), FAILED_LOGINS_PER_EMAIL.points);
    await login(await createMember()).expect(200);
  });

  it('forgets failures after a successful login', async () => {
    const member = await createMember();
    await failLogins(member, FAILED_LOGINS_PER_EMAIL.points - 1);
    await login(member).expect(200);
    await failLogins(member, 1);
    await login(member).expect(200);
  });
});

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const tokens = await signIn();
    server.clock.advance(15 * MINUTE_MS - 1000);
    await getMe(tokens).expect(200);
    server.clock.advance(1000);
    const response = await getMe(tokens).expect(401);
    expect(response.body.code).toBe('invalid_token');
  });

  it('are refused without a signature', async () => {
    const { accessToken } = await signIn();
    const header = Buffer.from('{"alg":"none"}').toString('base64url');
    await getMe({ accessToken: `${header}.${accessToken.split('.')[1]}.` }).expect(401);
  });

  it('are required', async () => {
    const response = await server.anonymous.get('/me').expect(401);
    expect(response.body.code).toBe('invalid_token');
  });
});

describe('POST /auth/refresh', () => {
  it('returns a new working pair', async () => {
    const first = await signIn();
    const { body: second } = await refresh(first).expect(200);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    await getMe(second).expect(200);
  });

  it('accepts the old token again when the response was lost', async () => {
    const first = await signIn();
    await refresh(first).expect(200);
    const { body: retried } = await refresh(first).expect(200);
    await refresh(retried).expect(200);
  });

  it('keeps the pair that the client holds when a delayed duplicate arrives', async () => {
    const first = await signIn();
    const { body: second } = await refresh(first);
    await refresh(first).expect(200);
    await refresh(second).expect(200);
  });

  it('ends the session when a token is reused after its successor', async () => {
    const first = await signIn();
    const { body: second } = await refresh(first);
    const { body: third } = await refresh(second);
    await refresh(first).expect(401);
    await refresh(third).expect(401);
    await getMe(third).expect(401);
  });

  it('ends the session when two successors of one token are both used', async () => {
    const first = await signIn();
    const { body: stolen } = await refresh(first);
    const { body: second } = await refresh(first);
    const { body: third } = await refresh(second);
    await refresh(stolen).expect(401);
    await refresh(third).expect(401);
  });

  it('expires 90 days after the last use', async () => {
    const first = await signIn();
    server.clock.advance(89 * DAY_MS);
    const { body: second } = await refresh(first).expect(200);
    server.clock.advance(89 * DAY_MS);
    const { body: third } = await refresh(second).expect(200);
    server.clock.advance(90 * DAY_MS);
    await refresh(third).expect(401);
  });

  it('refuses an unknown token', async () => {
    const response = await refresh({ refreshToken: 'unknown' }).expect(401);
    expect(response.body.code).toBe('invalid_token');
  });
});

describe('POST /auth/logout', () => {
  const logout = ({ refreshToken }) => server.anonymous.post('/auth/logout', { refreshToken });

  it('ends that session and no other', async () => {
    const member = await createMember();
    const [phone, tablet] = [await signIn(member), await signIn(member)];
    await logout(phone).expect(204);
    await getMe(phone).expect(401);
    await refresh(phone).expect(401);
    await getMe(tablet).expect(200);
  });

  it('succeeds when repeated', async () => {
    const tokens = await signIn();
    await logout(tokens).expect(204);
    await logout(tokens).expect(204);
  });
});
