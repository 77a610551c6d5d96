import { DatabaseConnectionError, getDatabaseUrl, openMysqlStorage } from './databases.js';
import { logger, startDevServer } from './devServer.js';

const databaseUrl = getDatabaseUrl();
const { host, pathname } = new URL(databaseUrl);

try {
  await startDevServer(await openMysqlStorage(databaseUrl, logger), `MySQL at ${host}${pathname}`);
} catch (error) {
  if (!(error instanceof DatabaseConnectionError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
