/** Creates a table with an explicit character set and collation, because server defaults vary. */
export function createTable(knex, tableName, defineColumns) {
  return knex.schema.createTable(tableName, (table) => {
    table.charset('utf8mb4');
    table.collate('utf8mb4_unicode_520_ci');
    defineColumns(table);
  });
}

export async function dropTables(knex, tableNames) {
  for (const tableName of tableNames) {
    await knex.schema.dropTable(tableName);
  }
}

export function addUuid(table, columnName) {
  return table.specificType(columnName, 'char(36) character set ascii collate ascii_bin');
}

/** Adds a required reference to `parentTableName.id`; the row is deleted with its parent. */
export function addParentId(table, columnName, parentTableName) {
  addUuid(table, columnName).notNullable();
  table.foreign(columnName).references('id').inTable(parentTableName).onDelete('CASCADE');
}

export function addInstant(table, columnName) {
  return table.datetime(columnName, { precision: 3 });
}

export function addTemperature(table, columnName) {
  return table.decimal(columnName, 3, 1);
}

/** Adds a string that is compared byte by byte, for emails, hashes and keys. */
export function addBinaryString(table, columnName, maxLength) {
  return table.specificType(columnName, `varchar(${maxLength}) collate utf8mb4_bin`);
}

export function addEmail(table) {
  return addBinaryString(table, 'email', 254);
}

/** Adds a unique SHA-256 hex digest. It is null until the mail job creates the token. */
export function addTokenHash(table) {
  return addBinaryString(table, 'token_hash', 64).unique();
}
