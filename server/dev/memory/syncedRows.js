import { compareSortKeys, insertRows } from './rows.js';

/** Inserts a record with a client-generated id, and fails as MySQL does when the id exists. */
export function insertUniqueRow(rows, record) {
  if (rows.some((row) => row.id === record.id)) {
    throw Object.assign(new Error(`Duplicate id ${record.id}`), { code: 'ER_DUP_ENTRY' });
  }
  insertRows(rows, [record]);
}

/** Sorts `rows` by `fieldNames`, descending, and returns up to `limit` that follow `after`. */
export function getDescendingPage(rows, fieldNames, { after, limit }) {
  const getSortKey = (row) => fieldNames.map((fieldName) => JSON.stringify(row[fieldName]));
  const compareRows = (left, right) => compareSortKeys(getSortKey(right), getSortKey(left));
  return rows
    .filter((row) => !after || compareRows(row, after) > 0)
    .sort(compareRows)
    .slice(0, limit);
}
