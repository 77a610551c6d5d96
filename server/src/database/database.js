import { fileURLToPath } from 'node:url';
import knex from 'knex';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MAX_CONNECTION_COUNT = 20;
const CONNECT_TIMEOUT_MS = 5_000;
const ACQUIRE_TIMEOUT_MS = 10_000;

function castBoolean(field, readDefault) {
  const value = readDefault();
  return field.length === 1 && field.type === 'TINY' && value !== null ? value === 1 : value;
}

/** READ COMMITTED takes no gap locks, and each statement sees what a lock's last holder wrote. */
function setIsolationLevel(connection, done) {
  connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) =>
    done(error, connection),
  );
}

/** Returns a knex instance for `databaseUrl`. It connects on first use, and after a disconnect. */
export function createDatabase(databaseUrl, logger) {
  return knex({
    client: 'mysql2',
    connection: {
      uri: databaseUrl,
      timezone: 'Z',
      dateStrings: ['DATE'],
      decimalNumbers: true,
      typeCast: castBoolean,
      connectTimeout: CONNECT_TIMEOUT_MS,
    },
    pool: { min: 0, max: MAX_CONNECTION_COUNT, afterCreate: setIsolationLevel },
    acquireConnectionTimeout: ACQUIRE_TIMEOUT_MS,
    compileSqlOnError: false,
    migrations: { directory: MIGRATIONS_DIRECTORY },
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
  });
}
