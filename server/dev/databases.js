import { existsSync } from 'node:fs';
import mysql from 'mysql2/promise';
import { createMysqlStorage } from '../src/database/mysqlStorage.js';

const ENV_FILE = new URL('../.env', import.meta.url);
const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/thermoroll_dev';

export class DatabaseConnectionError extends Error {}

/** Returns DATABASE_URL from the environment or server/.env; `databaseName` replaces its database. */
export function getDatabaseUrl(databaseName) {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName !== undefined) url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on the MySQL server, outside any database, and returns its rows. */
export async function queryServer(sql, values) {
  const uri = getDatabaseUrl('');
  const connection = await mysql.createConnection({ uri }).catch((error) => {
    throw new DatabaseConnectionError(
      `Cannot connect to MySQL at ${new URL(uri).host} (${error.code}). Start MySQL, or set DATABASE_URL in server/.env. "npm run dev:memory" needs no database.`,
    );
  });
  try {
    const [rows] = await connection.query(sql, values);
    return rows;
  } finally {
    await connection.end();
  }
}

/** Creates the database if it is missing, migrates it, and returns its storage. */
export async function openMysqlStorage(databaseUrl, logger) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await queryServer('CREATE DATABASE IF NOT EXISTS ??', [databaseName]);
  const storage = createMysqlStorage(databaseUrl, logger);
  await storage.database.migrate.latest();
  return storage;
}

export async function dropDatabase(databaseName) {
  await queryServer('DROP DATABASE IF EXISTS ??', [databaseName]);
}
