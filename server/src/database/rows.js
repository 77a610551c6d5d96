const INSERT_BATCH_SIZE = 1000;

function toSnakeCase(fieldName) {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Converts the keys of `record` to column names, and omits undefined values. */
export function toRow(record) {
  const entries = Object.entries(record).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([fieldName, value]) => [toSnakeCase(fieldName), value]));
}

/** Returns the argument for knex's `select` that reads the columns of `tableName` as `fieldNames`. */
export function aliasColumns(tableName, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, `${tableName}.${toSnakeCase(name)}`]));
}

/** Inserts any number of records, in statements that stay below MySQL's packet limit. */
export async function insertRecords(database, tableName, records) {
  for (let index = 0; index < records.length; index += INSERT_BATCH_SIZE) {
    await database(tableName).insert(records.slice(index, index + INSERT_BATCH_SIZE).map(toRow));
  }
}
