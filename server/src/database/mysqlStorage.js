import { RateLimiterMySQL } from 'rate-limiter-flexible';
import { createRepositories } from '../repositories.js';
import { createDatabase } from './database.js';
import { isDeadlockError } from './errors.js';

const MAX_TRANSACTION_ATTEMPTS = 3;

/** Returns the dependencies that keep state, all in the MySQL database at `databaseUrl`. */
export function createMysqlStorage(databaseUrl, logger) {
  const database = createDatabase(databaseUrl, logger);

  async function runInTransaction(operation) {
    for (let attemptNumber = 1; ; attemptNumber += 1) {
      try {
        return await database.transaction((connection) =>
          operation(createRepositories(connection)),
        );
      } catch (error) {
        if (!isDeadlockError(error) || attemptNumber === MAX_TRANSACTION_ATTEMPTS) throw error;
      }
    }
  }

  function createRateLimiter(options) {
    return new RateLimiterMySQL({
      ...options,
      storeClient: database,
      storeType: 'knex',
      dbName: decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
      tableName: 'rate_limits',
      tableCreated: true,
    });
  }

  return {
    database,
    repositories: createRepositories(database),
    runInTransaction,
    createRateLimiter,
    close: () => database.destroy(),
  };
}
