import { createServer } from 'node:http';
import { createApp } from '../src/app.js';
import { closeServer, listen } from '../src/http/httpServer.js';
import { createJobWorker } from '../src/jobs/jobWorker.js';
import { createMailer } from '../src/mail/mailer.js';

const LOCAL_CONFIG = {
  mailFrom: 'Thermoroll <no-reply@thermoroll.example>',
  appLinkUrl: 'thermoroll://',
  corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/],
  trustProxy: false,
  host: '127.0.0.1',
  port: 0,
};

/**
 * Starts the real app on `storage`, for development or tests. `config` needs `smtpUrl` and
 * `jwtSecret`. The job worker is returned unstarted.
 */
export async function startLocalServer({ storage, clock, logger, config: overrides }) {
  const { host, port, ...settings } = { ...LOCAL_CONFIG, ...overrides };
  const httpServer = createServer();
  const url = `http://127.0.0.1:${await listen(httpServer, host, port)}`;
  const config = { publicUrl: url, ...settings };
  const mailer = createMailer(config);
  const dependencies = { ...storage, config, mailer, clock, logger };
  const jobWorker = createJobWorker(dependencies);
  httpServer.on('request', createApp(dependencies));

  async function close() {
    await Promise.all([closeServer(httpServer), jobWorker.stop()]);
    mailer.close();
  }

  return { url, dependencies, jobWorker, close };
}
