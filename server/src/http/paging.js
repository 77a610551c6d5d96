import { ApiError } from '../errors.js';
import { apiSchemas } from './apiSpecification.js';

const ID_PATTERN = new RegExp(apiSchemas.Id.pattern);

const isString = (value) => typeof value === 'string';
const isInstant = (value) =>
  isString(value) && /^[1-9]/.test(value) && new Date(value).toJSON() === value;

const CHECKS_BY_KEY_TYPE = {
  string: isString,
  number: Number.isFinite,
  boolean: (value) => typeof value === 'boolean',
  id: (value) => isString(value) && ID_PATTERN.test(value),
  date: (value) => isString(value) && isInstant(`${value}T00:00:00.000Z`),
  instant: isInstant,
};

function parseCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/**
 * Returns the sort key in `cursor`, or undefined without one. `keyTypes` names each element's type:
 * string, number, boolean, id, date or instant. An instant is returned as a Date.
 */
export function decodeCursor(cursor, keyTypes) {
  if (cursor === undefined) return undefined;
  const sortKey = parseCursor(cursor);
  const isValid =
    Array.isArray(sortKey) &&
    sortKey.length === keyTypes.length &&
    sortKey.every((value, index) => CHECKS_BY_KEY_TYPE[keyTypes[index]](value));
  if (!isValid) {
    throw new ApiError('validation_failed', 'cursor is not a nextCursor of this list', {
      field: 'cursor',
    });
  }
  return sortKey.map((value, index) => (keyTypes[index] === 'instant' ? new Date(value) : value));
}

/** Builds a page from up to `limit + 1` rows; the extra row shows that another page follows. */
export function createPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url')
      : null;
  return { items, nextCursor };
}

/** Removes the internal tie-breaker of a sort key from a list item. */
export function omitSequenceNumber({ sequenceNumber, ...item }) {
  return item;
}
