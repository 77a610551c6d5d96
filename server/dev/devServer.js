import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { promisify } from 'node:util';
import MailDev from 'maildev';
import { systemClock } from '../src/clock.js';
import { createLogger } from '../src/logger.js';
import { DEMO_LOGINS, seedDemo } from './demo/seedDemo.js';
import { startLocalServer } from './localServer.js';

const {
  HOST = '0.0.0.0',
  PORT = '3000',
  SMTP_PORT = '1025',
  INBOX_PORT = '1080',
  APP_LINK_URL = 'http://localhost:8081/#/',
  PUBLIC_URL = `http://localhost:${PORT}`,
  LOG_LEVEL = 'warn',
} = process.env;

export const logger = createLogger(LOG_LEVEL);

async function startInbox() {
  const ports = { smtp: Number(SMTP_PORT), web: Number(INBOX_PORT) };
  const inbox = new MailDev({ ...ports, ip: '127.0.0.1', silent: true });
  await promisify(inbox.listen)();
}

function listNetworkUrls() {
  if (HOST !== '0.0.0.0') return [];
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${PORT}`);
}

function printSummary(storageDescription) {
  const lines = [
    'Thermoroll development server',
    `  API         ${[`http://localhost:${PORT}`, ...listNetworkUrls()].join('  ')}`,
    `  Mail inbox  http://localhost:${INBOX_PORT}`,
    `  Data        ${storageDescription}`,
    'Test logins (email, password)',
    ...DEMO_LOGINS.map(
      ({ label, email, password }) => `  ${email.padEnd(34)}${password}  ${label}`,
    ),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

/** Seeds `storage` unless it already holds the demo, and serves it with a local mail inbox. */
export async function startDevServer(storage, storageDescription) {
  if (!(await storage.repositories.accounts.findByEmail(DEMO_LOGINS[0].email))) {
    await seedDemo({ ...storage, clock: systemClock, logger });
  }
  await startInbox();
  const config = {
    host: HOST,
    port: Number(PORT),
    publicUrl: PUBLIC_URL,
    appLinkUrl: APP_LINK_URL,
    smtpUrl: `smtp://127.0.0.1:${SMTP_PORT}?ignoreTLS=true`,
    // Sign-ins survive a restart, because refresh tokens do not depend on this secret.
    jwtSecret: randomBytes(32).toString('hex'),
  };
  const { jobWorker } = await startLocalServer({ storage, clock: systemClock, logger, config });
  jobWorker.start();
  printSummary(storageDescription);
}
