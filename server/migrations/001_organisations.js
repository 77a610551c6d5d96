import {
  addEmail,
  addInstant,
  addParentId,
  addTemperature,
  addUuid,
  createTable,
  dropTables,
} from './support/schemaBuilder.js';

export async function up(knex) {
  await createTable(knex, 'organisations', (table) => {
    addUuid(table, 'id').primary();
    table.string('name', 200).notNullable();
    table.enu('type', ['company', 'school', 'other']).notNullable();
    table.boolean('is_personal').notNullable().defaultTo(false);
    addTemperature(table, 'fever_threshold_c').notNullable().defaultTo(37.5);
    table.string('timezone', 64).notNullable();
    addInstant(table, 'created_at').notNullable();
  });

  // `groups` is a reserved word in MySQL.
  await createTable(knex, 'person_groups', (table) => {
    addUuid(table, 'id').primary();
    addParentId(table, 'org_id', 'organisations');
    table.string('name', 40).notNullable();
    table.string('daily_deadline', 5).notNullable().comment('HH:mm');
    table.string('measurement_weekdays', 32).notNullable().comment('JSON array');
    addInstant(table, 'created_at').notNullable();
    addInstant(table, 'deleted_at').comment('The row stays so that old readings keep its name');
  });

  await createTable(knex, 'people', (table) => {
    addUuid(table, 'id').primary();
    addParentId(table, 'org_id', 'organisations');
    addUuid(table, 'group_id');
    table.string('name', 200).notNullable();
    addEmail(table);
    table.string('reference_number', 64);
    table.enu('role', ['member', 'groupAdmin', 'chiefAdmin']).notNullable();
    table.enu('status', ['invited', 'active', 'deactivated']).notNullable();
    table.date('joined_date').comment('Local date of first activation; null while invited');
    table.string('reminder_time', 5).comment('HH:mm');
    table.boolean('fever_alerts_enabled').notNullable().defaultTo(true);
    addInstant(table, 'last_reminded_at');
    addInstant(table, 'created_at').notNullable();
    addInstant(table, 'erased_at');
    table.unique(['org_id', 'reference_number']);
    table.index(['org_id', 'name', 'id', 'reference_number'], 'people_by_name');
    table.index(['org_id', 'group_id', 'status', 'role'], 'people_by_group');
    table.index(['org_id', 'role', 'status'], 'people_by_role');
    table.index(['org_id', 'email'], 'people_by_email');
  });

  await createTable(knex, 'group_admins', (table) => {
    addParentId(table, 'group_id', 'person_groups');
    addParentId(table, 'person_id', 'people');
    addUuid(table, 'org_id').notNullable().index();
    table.primary(['group_id', 'person_id']);
  });
}

export function down(knex) {
  return dropTables(knex, ['group_admins', 'people', 'person_groups', 'organisations']);
}
