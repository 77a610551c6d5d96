import {
  addInstant,
  addParentId,
  addTemperature,
  addUuid,
  createTable,
  dropTables,
} from './support/schemaBuilder.js';

const SORT_COLUMNS = ['local_date', 'measured_at', 'sequence_number'];
const FILTER_COLUMNS = ['person_id', 'deleted', 'is_fever', 'is_proxy'];

/**
 * Adds an index that returns the rows matching `keyColumns` in list order. The other filter
 * columns follow the sort columns, so combined filters are evaluated inside the index.
 */
function addListIndex(table, indexName, keyColumns, extraColumns = []) {
  const columns = new Set([...keyColumns, ...SORT_COLUMNS, ...FILTER_COLUMNS, ...extraColumns]);
  table.index([...columns], indexName);
}

export async function up(knex) {
  // No foreign keys: an insert would wait on the organisation's row lock and could deadlock.
  await createTable(knex, 'readings', (table) => {
    table.bigIncrements('sequence_number');
    addUuid(table, 'id').notNullable().unique();
    addUuid(table, 'org_id').notNullable();
    addUuid(table, 'person_id').notNullable();
    addUuid(table, 'group_id').comment('Group at the time of entry');
    addTemperature(table, 'value_c').notNullable();
    table.enu('method', ['forehead', 'ear', 'oral', 'armpit']).notNullable();
    addInstant(table, 'measured_at').notNullable();
    table.date('local_date').notNullable();
    table.string('symptoms', 400).notNullable().comment('JSON array');
    table.string('note', 200).notNullable();
    addUuid(table, 'entered_by_id').notNullable();
    table.enu('entered_by_role', ['member', 'groupAdmin', 'chiefAdmin']).notNullable();
    table.boolean('is_proxy').notNullable();
    table.boolean('is_fever').notNullable();
    addTemperature(table, 'fever_threshold_c').notNullable();
    table.boolean('is_edited').notNullable().defaultTo(false);
    table.boolean('deleted').notNullable().defaultTo(false);
    addInstant(table, 'created_at').notNullable();
    addInstant(table, 'updated_at').notNullable();
    addListIndex(table, 'readings_by_person', ['person_id'], ['org_id', 'group_id']);
    addListIndex(table, 'readings_by_org', ['org_id', 'deleted']);
    addListIndex(table, 'readings_by_group', ['org_id', 'group_id']);
    addListIndex(table, 'readings_by_fever', ['org_id', 'is_fever']);
    addListIndex(table, 'readings_by_proxy', ['org_id', 'is_proxy']);
  });

  // A revision holds the values that the reading had before the edit or deletion.
  await createTable(knex, 'reading_revisions', (table) => {
    table.bigIncrements('sequence_number');
    addUuid(table, 'reading_id').notNullable().index();
    addUuid(table, 'org_id').notNullable();
    addUuid(table, 'person_id').notNullable().comment('The person who was measured');
    table.enu('action', ['edit', 'delete']).notNullable();
    addUuid(table, 'changed_by_id').notNullable();
    addInstant(table, 'changed_at').notNullable();
    addTemperature(table, 'value_c').notNullable();
    table.enu('method', ['forehead', 'ear', 'oral', 'armpit']).notNullable();
    addInstant(table, 'measured_at').notNullable();
    table.string('symptoms', 400).notNullable().comment('JSON array');
    table.string('note', 200).notNullable();
    table.boolean('is_fever').notNullable();
    table.index(['org_id', 'person_id']);
  });

  // One row for each person and day whose fever an alert has covered.
  await createTable(knex, 'fever_alerts', (table) => {
    addParentId(table, 'person_id', 'people');
    table.date('local_date').notNullable();
    addUuid(table, 'org_id').notNullable();
    table.primary(['person_id', 'local_date']);
  });

  await createTable(knex, 'absences', (table) => {
    addUuid(table, 'id').primary();
    addUuid(table, 'org_id').notNullable();
    addParentId(table, 'person_id', 'people');
    table.date('start_date').notNullable();
    table.date('end_date').notNullable();
    table.enu('reason', ['sick', 'other']).notNullable();
    table.index(['org_id', 'end_date']);
    table.index(['person_id', 'end_date']);
  });

  await createTable(knex, 'reports', (table) => {
    table.bigIncrements('sequence_number');
    addUuid(table, 'id').notNullable().unique();
    addParentId(table, 'org_id', 'organisations');
    addUuid(table, 'requested_by_id').notNullable();
    table.date('from_date').notNullable();
    table.date('to_date').notNullable();
    addUuid(table, 'group_id');
    table.enu('status', ['queued', 'sent', 'failed']).notNullable();
    table.string('error', 255);
    table.integer('row_count').unsigned();
    addInstant(table, 'created_at').notNullable();
    table.index(['org_id', 'requested_by_id']);
  });
}

export function down(knex) {
  return dropTables(knex, ['reports', 'absences', 'fever_alerts', 'reading_revisions', 'readings']);
}
