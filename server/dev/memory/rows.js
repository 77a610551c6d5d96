import { compareText } from './text.js';

// A `match` is an object of required field values, or a predicate. Rows are returned as copies.

function toPredicate(match) {
  if (typeof match === 'function') return match;
  return (row) => Object.entries(match).every(([fieldName, value]) => row[fieldName] === value);
}

export function filterRows(rows, match) {
  return rows.filter(toPredicate(match)).map((row) => ({ ...row }));
}

export function findRow(rows, match) {
  const row = rows.find(toPredicate(match));
  return row && { ...row };
}

export function insertRows(rows, records) {
  records.forEach((record) => rows.push({ ...record }));
}

/** Applies the defined values of `changes`, and returns the number of matching rows. */
export function updateRows(rows, match, changes) {
  const definedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
  const matchingRows = rows.filter(toPredicate(match));
  matchingRows.forEach((row) => Object.assign(row, Object.fromEntries(definedEntries)));
  return matchingRows.length;
}

/** Returns the number of deleted rows. */
export function deleteRows(rows, match) {
  const isMatch = toPredicate(match);
  const originalRows = rows.splice(0);
  originalRows.filter((row) => !isMatch(row)).forEach((row) => rows.push(row));
  return originalRows.length - rows.length;
}

/** Compares two sort keys element by element, as text. */
export function compareSortKeys(left, right) {
  return left.map((value, index) => compareText(value, right[index])).find(Boolean) ?? 0;
}

/** Sorts `rows` by `getSortKey`, and returns up to `limit` that follow the sort key `after`. */
export function getRowsAfter(rows, getSortKey, { after, limit }) {
  return rows
    .filter((row) => !after || compareSortKeys(getSortKey(row), after) > 0)
    .sort((left, right) => compareSortKeys(getSortKey(left), getSortKey(right)))
    .slice(0, limit);
}
