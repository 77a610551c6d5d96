import {
  addBinaryString,
  addInstant,
  addUuid,
  createTable,
  dropTables,
} from './support/schemaBuilder.js';

export async function up(knex) {
  await createTable(knex, 'jobs', (table) => {
    table.bigIncrements('id');
    table.string('type', 64).notNullable();
    table.string('lane', 32).notNullable().comment('Each lane has its own workers');
    table.text('payload').notNullable().comment('JSON');
    table.enu('status', ['queued', 'done', 'failed']).notNullable().defaultTo('queued');
    table.integer('attempt_count').unsigned().notNullable().defaultTo(0);
    addInstant(table, 'run_at').notNullable();
    addUuid(table, 'lease_id');
    addInstant(table, 'lease_expires_at');
    table.string('last_error', 500);
    addInstant(table, 'created_at').notNullable();
    addInstant(table, 'finished_at').index();
    table.index(['status', 'lane', 'run_at']);
  });

  // The columns are those of rate-limiter-flexible's MySQL store.
  await createTable(knex, 'rate_limits', (table) => {
    addBinaryString(table, 'key', 255).primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigInteger('expire').unsigned().index();
  });
}

export function down(knex) {
  return dropTables(knex, ['rate_limits', 'jobs']);
}
