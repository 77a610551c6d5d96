import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { readConfig } from '../../src/config.js';

const SERVER_PATH = fileURLToPath(new URL('../../src/server.js', import.meta.url));
const ENVIRONMENT = {
  DATABASE_URL: 'mysql://thermoroll:secret@127.0.0.1/thermoroll',
  SMTP_URL: 'smtps://127.0.0.1',
  MAIL_FROM: 'Thermoroll <no-reply@example.org>',
  JWT_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://api.example/',
};

function startServer(env) {
  return spawnSync(process.execPath, [SERVER_PATH], { env, encoding: 'utf8', timeout: 50_000 });
}

describe('readConfig', () => {
  it('applies the defaults', () => {
    expect(readConfig(ENVIRONMENT)).toMatchObject({
      publicUrl: 'https://api.example',
      appLinkUrl: 'thermoroll://',
      port: 3000,
      trustProxy: false,
      corsOrigins: [],
    });
  });

  it.each([
    ['1', 1],
    ['true', true],
    ['loopback', 'loopback'],
  ])('reads TRUST_PROXY=%s', (value, expected) => {
    expect(readConfig({ ...ENVIRONMENT, TRUST_PROXY: value }).trustProxy).toBe(expected);
  });
});

describe('the production server', () => {
  it('refuses to start, and names each missing variable', () => {
    const { status, stderr } = startServer({});
    expect(status).toBe(1);
    Object.keys(ENVIRONMENT).forEach((name) => expect(stderr).toContain(name));
  });

  it('names each invalid variable without printing its value', () => {
    const invalidValues = {
      JWT_SECRET: 'too-short',
      DATABASE_URL: 'mysql://user:hunter2@127.0.0.1',
      TRUST_PROXY: 'maybe',
    };
    const { stderr } = startServer({ ...ENVIRONMENT, ...invalidValues });
    for (const [name, value] of Object.entries(invalidValues)) {
      expect(stderr).toContain(name);
      expect(stderr).not.toContain(value);
    }
  });
});
