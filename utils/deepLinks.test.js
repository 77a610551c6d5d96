import { getLinkAction, parseDeepLink } from './deepLinks';

describe('parseDeepLink', () => {
  it.each([
    ['login', 'Login', {}],
    ['login?email=Mei%2Bclass%40Example.org', 'Login', { email: 'mei+class@example.org' }],
    ['register', 'Registration', {}],
    ['forgot-password', 'ForgotPassword', {}],
    ['invitation?token=a-B_c&utm_source=mail', 'InviteAcceptance', { token: 'a-B_c' }],
    ['password-reset/?token=abc', 'ResetPassword', { token: 'abc' }],
  ])('opens %s', (path, name, params) => {
    expect(parseDeepLink(`thermoroll://${path}`)).toEqual({ name, params });
  });

  it.each([
    null,
    'thermoroll://',
    'thermoroll://Settings',
    'thermoroll://%E0%A4%A',
    'thermoroll://invitation',
    'thermoroll://invitation?token=a&token=b',
    'https://example.org/login',
  ])('ignores %s', (url) => {
    expect(parseDeepLink(url)).toBeNull();
  });
});

describe('getLinkAction', () => {
  it.each([
    ['login?email=tom%40example.org', null, 'open'],
    ['login?email=tom%40example.org', 'mei@example.org', 'confirmSignOut'],
    ['login?email=mei%40example.org', 'mei@example.org', 'alreadySignedIn'],
    ['login', 'mei@example.org', 'alreadySignedIn'],
    ['register', 'mei@example.org', 'confirmSignOut'],
    ['invitation?token=abc', 'mei@example.org', 'open'],
  ])('handles %s with %s signed in as %s', (path, signedInEmail, expectedAction) => {
    expect(getLinkAction(parseDeepLink(`thermoroll://${path}`), signedInEmail)).toBe(
      expectedAction,
    );
  });
});
