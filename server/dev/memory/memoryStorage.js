import pLimit from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createMemoryRepositories } from './repositories.js';
import { createTables } from './tables.js';

/** The counterpart of `createMysqlStorage`. Transactions run one at a time and never roll back. */
export function createMemoryStorage() {
  const tables = createTables();
  const repositories = createMemoryRepositories(tables);
  const runExclusively = pLimit(1);
  const limitersByPrefix = new Map();

  /** Limiters with one prefix share their counts, as they do in MySQL. */
  function createRateLimiter(options) {
    if (!limitersByPrefix.has(options.keyPrefix)) {
      limitersByPrefix.set(options.keyPrefix, new RateLimiterMemory(options));
    }
    return limitersByPrefix.get(options.keyPrefix);
  }

  return {
    tables,
    repositories,
    runInTransaction: (operation) => runExclusively(operation, repositories),
    createRateLimiter,
    close() {},
  };
}
