// The client of server/dev/testServer.js, shared by the Jest and Playwright tests.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

// jest-expo replaces `fetch`, and resolves 'axios' to a build without Node's HTTP adapter.
import nodeAxios from 'axios/dist/node/axios.cjs';

/** A Tuesday morning. */
export const TEST_NOW = new Date('2026-03-10T07:42:00Z');

const SERVER_PATH = path.join(__dirname, '../server/dev/testServer.js');

const forkServer = (args) =>
  new Promise((resolve, reject) => {
    const stdio = ['ignore', 'ignore', 'inherit', 'ipc'];
    const serverProcess = fork(SERVER_PATH, args, { stdio, execArgv: [] });
    serverProcess.once('message', (addresses) => resolve({ serverProcess, ...addresses }));
    serverProcess.once('exit', (code) => reject(new Error(`Test server exited with code ${code}`)));
  });

/** Each method resolves to the response body, or rejects with an error that has `status`, `code`. */
const createHttpClient = (baseURL, getHeaders = async () => ({})) => {
  const http = nodeAxios.create({ baseURL, adapter: 'http', proxy: false, validateStatus: null });
  const sendRequest = async (config) => {
    const { status, data } = await http.request({ ...config, headers: await getHeaders() });
    if (status < 400) return data;
    const message = `${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
    throw Object.assign(new Error(message), { status, code: data.code });
  };
  return {
    get: (url, params) => sendRequest({ method: 'GET', url, params }),
    post: (url, data) => sendRequest({ method: 'POST', url, data }),
    put: (url, data) => sendRequest({ method: 'PUT', url, data }),
    patch: (url, data) => sendRequest({ method: 'PATCH', url, data }),
    delete: (url, data) => sendRequest({ method: 'DELETE', url, data }),
  };
};

/** Starts a server with empty `storage` ('memory' or 'mysql') and resolves to its client. */
export const startTestServer = async ({ storage }) => {
  const args = storage === 'mysql' ? ['--mysql'] : [];
  const { serverProcess, apiUrl, controlUrl } = await forkServer(args);
  const control = createHttpClient(controlUrl);
  const anonymous = createHttpClient(apiUrl);
  const tokensByEmail = new Map();
  let clockSetting = { instantMs: Date.now(), setAtMs: performance.now() };

  const signIn = ({ email, password }) => anonymous.post('/auth/login', { email, password });

  const getAuthorizationHeaders = async (person) => {
    if (!tokensByEmail.has(person.email)) tokensByEmail.set(person.email, signIn(person));
    const { accessToken } = await tokensByEmail.get(person.email);
    return { Authorization: `Bearer ${accessToken}` };
  };

  return {
    apiUrl,
    anonymous,
    signIn,
    as: (person) => createHttpClient(apiUrl, () => getAuthorizationHeaders(person)),

    /** See server/dev/scenario.js and scenarioContent.js for the fields of `scenario`. */
    createOrganisation: (scenario) => control.post('/organisations', scenario),

    /** Runs the due jobs, then resolves to the messages sent to `email`, oldest first. */
    getMail: (email) => control.get('/mail', { to: email }),

    /** Makes the SMTP server refuse mail with `refusalCode`; null accepts it again. */
    setSmtpRefusalCode: (refusalCode) => control.put('/smtp', { refusalCode }),

    /** The clock keeps running from `instant`. */
    setClock: async (instant) => {
      const now = new Date(instant);
      await control.put('/clock', { now });
      clockSetting = { instantMs: now.getTime(), setAtMs: performance.now() };
      tokensByEmail.clear();
    },
    getNow: () => new Date(clockSetting.instantMs + performance.now() - clockSetting.setAtMs),

    stop: async () => {
      serverProcess.kill();
      await once(serverProcess, 'exit');
    },
  };
};

/** Resets the server-wide state that a previous test may have changed. */
export const resetTestServer = (server) =>
  Promise.all([server.setClock(TEST_NOW), server.setSmtpRefusalCode(null)]);

/** The thermoroll:// link that the page behind an email's link opens. */
export const getAppLink = (mail) => {
  const { pathname, search } = new URL(mail.link);
  return `thermoroll://${path.posix.basename(pathname)}${search}`;
};
