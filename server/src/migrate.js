import { readDatabaseUrl } from './config.js';
import { createDatabase } from './database/database.js';
import { createLogger } from './logger.js';

const logger = createLogger('info');
const database = createDatabase(readDatabaseUrl(process.env), logger);

try {
  const [, migrationNames] = await database.migrate.latest();
  logger.info({ migrationNames }, 'The database is up to date');
} catch (error) {
  logger.fatal({ error }, `Migration failed: ${error.message}`);
  process.exitCode = 1;
} finally {
  await database.destroy();
}
