import { cleanEnv, host, makeValidator, port, str } from 'envalid';
import express from 'express';

const MIN_JWT_SECRET_LENGTH = 32;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'];

/** Validates a URL without quoting it in the error, because it may contain a password. */
function createUrlValidator(pattern, expectedForm) {
  return makeValidator((value) => {
    if (!URL.canParse(value) || !pattern.test(value)) {
      throw new Error(`Expected ${expectedForm}`);
    }
    return value;
  });
}

const mysqlUrl = createUrlValidator(
  /^mysql:\/\/[^/]+\/[^?]/,
  'mysql://user:password@host/database',
);
const smtpUrl = createUrlValidator(/^smtps?:\/\/./, 'smtp://host:port or smtps://host:port');
const httpUrl = createUrlValidator(/^https?:\/\//, 'an https:// or http:// URL');
const linkPrefix = createUrlValidator(/\/$/, 'a URL that ends with a slash, such as thermoroll://');

const secret = makeValidator((value) => {
  if (value.length < MIN_JWT_SECRET_LENGTH) {
    throw new Error(`Expected at least ${MIN_JWT_SECRET_LENGTH} characters`);
  }
  return value;
});

const mailbox = makeValidator((value) => {
  if (!/\S@\S/.test(value)) {
    throw new Error('Expected an email address, optionally as "Name <address>"');
  }
  return value;
});

/** Parses the forms of Express's `trust proxy` setting: a hop count, a boolean or subnets. */
const proxyTrust = makeValidator((value) => {
  if (/^(\d+|true|false)$/.test(value)) return JSON.parse(value);
  try {
    return express().set('trust proxy', value).get('trust proxy');
  } catch {
    throw new Error('Expected a hop count, true, false or a comma-separated list of subnets');
  }
});

export function readDatabaseUrl(environment) {
  return cleanEnv(environment, { DATABASE_URL: mysqlUrl() }).DATABASE_URL;
}

/** Reads the configuration, or exits and names each variable that is missing or invalid. */
export function readConfig(environment) {
  const variables = cleanEnv(environment, {
    DATABASE_URL: mysqlUrl(),
    SMTP_URL: smtpUrl(),
    MAIL_FROM: mailbox(),
    JWT_SECRET: secret(),
    PUBLIC_URL: httpUrl(),
    APP_LINK_URL: linkPrefix({ default: 'thermoroll://' }),
    HOST: host({ default: '0.0.0.0' }),
    PORT: port({ default: 3000 }),
    TRUST_PROXY: proxyTrust({ default: false }),
    CORS_ORIGINS: str({ default: '' }),
    LOG_LEVEL: str({ choices: LOG_LEVELS, default: 'info' }),
  });
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    jwtSecret: variables.JWT_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    appLinkUrl: variables.APP_LINK_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
    logLevel: variables.LOG_LEVEL,
  };
}
