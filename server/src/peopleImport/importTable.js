import { ApiError } from '../errors.js';
import { cleanCell, parseEmail, parseOptionalCell, parseReferenceNumber } from './cellText.js';
import { matchColumns, matchRole } from './importVocabulary.js';

export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_ROW_COUNT = 10_000;
const BLANK_OR_DIVIDER_ROW = /^[ `=_*-]*$/;
const TOTAL_ROW = /^(grand |sub ?)?totals?( (pupils|students|people|staff|employees))?[ :.,\d]*$/i;

/** Orders headers by the number of known titles, then by the number of cells. */
export function compareHeaders(first, second) {
  return second.fieldCount - first.fieldCount || second.cells.length - first.cells.length;
}

function hasNameTitle({ cells, columns, fieldCount }) {
  // "Pupil" alone, after other cells, is a role in a list without a header.
  const isRoleCell = fieldCount === 1 && columns.name > 0 && matchRole(cells[columns.name]);
  return !isRoleCell && ['name', 'firstName', 'lastName'].some((field) => field in columns);
}

/** Returns the first row of `table` with the most known titles, a name among them, or undefined. */
export function findHeader(table) {
  return table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((values, rowIndex) => {
      const cells = values.map(cleanCell);
      const columns = matchColumns(cells);
      return { rowIndex, cells, columns, fieldCount: Object.keys(columns).length };
    })
    .filter(hasNameTitle)
    .sort(compareHeaders)[0];
}

function joinName({ name, firstName, lastName }) {
  if (name === '') return `${firstName} ${lastName}`.trim();
  // Beside a surname column, "Name" holds either the first name or the full name.
  const isFullName = firstName !== '' || ` ${name.replace(',', '')} `.includes(` ${lastName} `);
  return isFullName ? name : `${name} ${lastName}`.trim();
}

function parseRow(cells, header) {
  const getCell = (field) => cells[header.columns[field]] ?? '';
  return {
    name: joinName({
      name: getCell('name'),
      firstName: getCell('firstName'),
      lastName: getCell('lastName'),
    }),
    email: parseEmail(getCell('email')),
    referenceNumber: parseReferenceNumber(getCell('referenceNumber')),
    role: matchRole(parseOptionalCell(getCell('role')) ?? ''),
    groupName: parseOptionalCell(getCell('groupName')),
  };
}

/** Returns false for a blank row, a divider, a total, and the header repeated on a later page. */
function isPersonRow(cells, header) {
  const rowText = cells.filter(Boolean).join(' ');
  const isRepeatedHeader = Object.values(header.columns).every(
    (columnIndex) => cells[columnIndex] === header.cells[columnIndex],
  );
  return !BLANK_OR_DIVIDER_ROW.test(rowText) && !TOTAL_ROW.test(rowText) && !isRepeatedHeader;
}

/** Returns the people listed below `header`. `role` is undefined when its word is unknown. */
export function extractRows(table, header) {
  const rows = [];
  for (let rowIndex = header.rowIndex + 1; rowIndex < table.length; rowIndex += 1) {
    const cells = table[rowIndex].map(cleanCell);
    if (isPersonRow(cells, header)) {
      rows.push({ rowNumber: rowIndex + 1, ...parseRow(cells, header) });
    }
    if (rows.length > MAX_ROW_COUNT) {
      throw new ApiError('import_too_many_rows', `The file has more than ${MAX_ROW_COUNT} rows`);
    }
  }
  return rows;
}
