import {
  addInstant,
  addParentId,
  addUuid,
  createTable,
  dropTables,
} from './support/schemaBuilder.js';

/** A deleted row stays as a tombstone, so that a late retry cannot recreate the record. */
function addSyncColumns(table) {
  table.boolean('deleted').notNullable().defaultTo(false);
  addInstant(table, 'created_at').notNullable();
  addInstant(table, 'updated_at').notNullable();
}

export async function up(knex) {
  await createTable(knex, 'itineraries', (table) => {
    addUuid(table, 'id').primary();
    addUuid(table, 'org_id').notNullable();
    addParentId(table, 'person_id', 'people');
    table.string('place', 200).notNullable();
    table.date('start_date').notNullable();
    table.date('end_date').notNullable();
    table.string('purpose', 500).notNullable();
    table.boolean('high_risk').notNullable();
    addSyncColumns(table);
    table.index(['person_id', 'end_date']);
    table.index(['org_id', 'high_risk', 'end_date']);
  });

  await createTable(knex, 'announcements', (table) => {
    addUuid(table, 'id').primary();
    addParentId(table, 'org_id', 'organisations');
    addUuid(table, 'author_id').notNullable();
    table.string('title', 80).notNullable();
    table.string('body', 2000).notNullable();
    table.boolean('pinned').notNullable();
    table.enu('status', ['draft', 'published']).notNullable();
    addInstant(table, 'published_at');
    addSyncColumns(table);
    table.index(['org_id', 'deleted', 'status', 'pinned', 'published_at'], 'announcements_by_org');
  });

  await createTable(knex, 'announcement_reads', (table) => {
    addParentId(table, 'announcement_id', 'announcements');
    addParentId(table, 'person_id', 'people');
    addInstant(table, 'read_at').notNullable();
    table.primary(['announcement_id', 'person_id']);
  });
}

export function down(knex) {
  return dropTables(knex, ['announcement_reads', 'announcements', 'itineraries']);
}
