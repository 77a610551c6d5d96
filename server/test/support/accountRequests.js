import { createUniqueEmail } from '../../dev/scenario.js';

export const NEW_PASSWORD = 'a brand new password';

export function buildRegistration(fields = {}) {
  return {
    orgName: 'Harbour Bakery',
    orgType: 'company',
    applicantName: 'Amara Okafor',
    email: createUniqueEmail('amara'),
    password: NEW_PASSWORD,
    timezone: 'Europe/Rome',
    ...fields,
  };
}

/** Returns the steps of the account flows, as a client of `server` performs them. */
export function createAccountRequests(server) {
  const login = ({ email, password }) => server.anonymous.post('/auth/login', { email, password });

  return {
    login,

    /** Signs in and returns the body of GET /me. */
    async getProfile(credentials) {
      const { body: tokens } = await login(credentials).expect(200);
      const response = await server.withToken(tokens.accessToken).get('/me').expect(200);
      return response.body;
    },

    async requestRegistration(fields) {
      const registration = buildRegistration(fields);
      await server.anonymous.post('/auth/register-request', registration).expect(202);
      return { ...registration, token: await server.receiveLinkToken(registration.email) };
    },

    /** Returns the invitation with the token from its email. */
    async sendInvitation(chief, fields = {}) {
      const input = { name: 'Mei Lin', email: createUniqueEmail('mei'), role: 'member', ...fields };
      const { body } = await server.as(chief).post('/invitations', input).expect(201);
      return { ...body, token: await server.receiveLinkToken(body.email) };
    },

    acceptInvitation({ token }, name = 'Mei Lin') {
      return server.anonymous.post('/invitations/accept', { token, name, password: NEW_PASSWORD });
    },

    async requestResetToken({ email }) {
      await server.anonymous.post('/auth/forgot', { email }).expect(202);
      return server.receiveLinkToken(email);
    },

    submitForm: (path, fields) => server.anonymous.post(path).type('form').send(fields),
  };
}
