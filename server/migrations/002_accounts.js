import {
  addBinaryString,
  addEmail,
  addInstant,
  addParentId,
  addTokenHash,
  addUuid,
  createTable,
  dropTables,
} from './support/schemaBuilder.js';

export async function up(knex) {
  await createTable(knex, 'registration_requests', (table) => {
    addUuid(table, 'id').primary();
    table.string('org_name', 200).notNullable();
    table.enu('org_type', ['company', 'school', 'other']).notNullable();
    table.boolean('is_personal').notNullable().defaultTo(false);
    table.string('timezone', 64).notNullable();
    table.string('applicant_name', 200).notNullable();
    addEmail(table).notNullable().index();
    addBinaryString(table, 'password_hash', 255);
    table.enu('status', ['pending', 'verified']).notNullable();
    addTokenHash(table);
    addInstant(table, 'expires_at').notNullable().index();
    addInstant(table, 'created_at').notNullable();
  });

  // A person without an account has no sign-in.
  await createTable(knex, 'accounts', (table) => {
    addUuid(table, 'id').primary();
    addParentId(table, 'person_id', 'people');
    addEmail(table).notNullable().unique();
    addBinaryString(table, 'password_hash', 255).notNullable();
    addInstant(table, 'created_at').notNullable();
    table.unique(['person_id']);
  });

  // One session is one sign-in on one device, and the rotation family of its refresh tokens.
  await createTable(knex, 'sessions', (table) => {
    addUuid(table, 'id').primary();
    addParentId(table, 'account_id', 'accounts');
    addInstant(table, 'expires_at').notNullable().index();
    addInstant(table, 'created_at').notNullable();
  });

  await createTable(knex, 'refresh_tokens', (table) => {
    addUuid(table, 'id').primary();
    addParentId(table, 'session_id', 'sessions');
    addUuid(table, 'parent_id').index().comment('The token that was exchanged for this one');
    addTokenHash(table).notNullable();
    addInstant(table, 'used_at');
    addInstant(table, 'expires_at').notNullable().index();
    addInstant(table, 'created_at').notNullable();
  });

  await createTable(knex, 'password_resets', (table) => {
    addUuid(table, 'id').primary();
    addParentId(table, 'account_id', 'accounts');
    addTokenHash(table);
    addInstant(table, 'used_at');
    addInstant(table, 'expires_at').notNullable().index();
    addInstant(table, 'created_at').notNullable();
  });

  await createTable(knex, 'invitations', (table) => {
    addUuid(table, 'id').primary();
    addUuid(table, 'org_id').notNullable();
    addParentId(table, 'person_id', 'people');
    addEmail(table).notNullable();
    addUuid(table, 'invited_by_id');
    table.enu('status', ['sent', 'accepted', 'revoked']).notNullable();
    addTokenHash(table);
    addInstant(table, 'expires_at').notNullable().index();
    addInstant(table, 'created_at').notNullable();
    table.index(['org_id', 'email']);
  });
}

export function down(knex) {
  return dropTables(knex, [
    'invitations',
    'password_resets',
    'refresh_tokens',
    'sessions',
    'accounts',
    'registration_requests',
  ]);
}
