import { buffer } from 'node:stream/consumers';
import { convertBinary } from '@borgar/xlsx-convert';
import yauzl from 'yauzl';
import { ApiError } from '../errors.js';

const MAX_UNZIPPED_BYTE_COUNT = 5 * 1024 * 1024;

async function assertUnzippedSize(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_UNZIPPED_BYTE_COUNT) {
      const message = `The workbook unzips to more than ${MAX_UNZIPPED_BYTE_COUNT} bytes`;
      throw new ApiError('payload_too_large', message);
    }
    // Reading fails as soon as the entry exceeds the size that it declares.
    await buffer(await archive.openReadStreamPromise(entry));
  }
}

/** Returns the zero-based indexes of an address such as "AB12". */
function parseAddress(address) {
  const [, letters, digits] = address.match(/^([A-Z]+)(\d+)$/);
  const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

/** A spreadsheet shows the number 417 with the format "00000" as 00417. */
function getCellText({ v: value, t: type, s: styleIndex }, styles) {
  if (value === undefined || value === null || type === 'e') return '';
  const numberFormat = styles[styleIndex]?.numberFormat ?? '';
  const isZeroPadded = typeof value === 'number' && /^0+$/.test(numberFormat);
  return String(value).padStart(isZeroPadded ? numberFormat.length : 0, '0');
}

function buildTable({ cells, merges = [] }, styles) {
  const table = [];
  for (const [address, cell] of Object.entries(cells)) {
    const { rowIndex, columnIndex } = parseAddress(address);
    const text = getCellText(cell, styles);
    if (text !== '') (table[rowIndex] ??= [])[columnIndex] = text;
  }
  // A cell merged over several rows, usually a class name, applies to each of them.
  for (const range of merges) {
    const [start, end = start] = range.split(':').map(parseAddress);
    const text = table[start.rowIndex]?.[start.columnIndex];
    table.slice(start.rowIndex, end.rowIndex + 1).forEach((row) => (row[start.columnIndex] = text));
  }
  return Array.from(table, (row = []) => Array.from(row));
}

/** Returns `{ name, table }` for each visible sheet of an XLSX file; a table is an array of rows. */
export async function readWorkbookSheets(bytes) {
  await assertUnzippedSize(bytes);
  const { sheets, styles = [] } = await convertBinary(bytes, 'import.xlsx');
  return sheets
    .filter((sheet) => !sheet.hidden)
    .map((sheet) => ({ name: sheet.name, table: buildTable(sheet, styles) }));
}
