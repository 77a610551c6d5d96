import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, vi } from 'vitest';
import { closeServer, listen } from '../../../src/http/httpServer.js';

const ENTRY_POINT = fileURLToPath(new URL('../../../src/server.js', import.meta.url));

/** Repeats `assertion` until it stops throwing, and returns its result. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 45_000, interval: 50 });
}

async function findFreePort() {
  const httpServer = createServer();
  const port = await listen(httpServer, '127.0.0.1', 0);
  await closeServer(httpServer);
  return port;
}

/**
 * Runs the production entry point until the test ends, on the database and SMTP sink of the test
 * `server` unless `overrides` replaces those variables. The process uses the real time.
 */
export async function startServerProcess(server, overrides = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.smtpSink.url,
    JWT_SECRET: server.dependencies.config.jwtSecret,
    MAIL_FROM: 'no-reply@thermoroll.example',
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: port,
    ...overrides,
  };
  let child;
  let exitEvent;
  let output;

  async function start() {
    output = '';
    child = spawn(process.execPath, [ENTRY_POINT], { env });
    exitEvent = once(child, 'close');
    [child.stdout, child.stderr].forEach((stream) => stream.on('data', (text) => (output += text)));
    await waitUntil(() => expect(output).toContain('Listening'));
  }

  /** Sends `signal`, and returns the exit code once the process has ended. */
  async function stop(signal) {
    child.kill(signal);
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  onTestFinished(() => stop('SIGKILL'));
  await start();
  return { url, start, stop, getOutput: () => output };
}
