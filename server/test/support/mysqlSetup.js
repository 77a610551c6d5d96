import { randomBytes } from 'node:crypto';
import { dropDatabase, queryServer } from '../../dev/databases.js';

/** Gives the run its own database name prefix, and drops every database with it afterwards. */
export default async function setUpMysql(project) {
  const databasePrefix = `thermoroll_test_${randomBytes(4).toString('hex')}`;
  await queryServer('SELECT 1');
  project.provide('databasePrefix', databasePrefix);

  return async function tearDownMysql() {
    const rows = await queryServer('SHOW DATABASES LIKE ?', [`${databasePrefix}%`]);
    await Promise.all(rows.flatMap(Object.values).map(dropDatabase));
  };
}
