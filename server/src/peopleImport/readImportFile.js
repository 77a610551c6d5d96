import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ApiError } from '../errors.js';
import { cleanCell } from './cellText.js';
import { compareHeaders, extractRows, findHeader, HEADER_SEARCH_ROW_COUNT } from './importTable.js';
import { readWorkbookSheets } from './readWorkbookSheets.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
// Tab comes first, so that a single pasted column keeps the comma in "Lin, Mei".
const DELIMITERS = ['\t', ',', ';', '|'];

function createMissingHeaderError() {
  const message = `None of the first ${HEADER_SEARCH_ROW_COUNT} rows has a name column title, such as "Name"`;
  return new ApiError('import_header_not_found', message);
}

async function readWorkbook(bytes) {
  const sheets = (await readWorkbookSheets(bytes))
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.table) }))
    .filter(({ header }) => header)
    .map(({ name, table, header }) => ({ name, rows: extractRows(table, header) }));
  if (sheets.length === 0) throw createMissingHeaderError();

  const populatedSheets = sheets.filter(({ rows }) => rows.length > 0);
  if (populatedSheets.length > 1) {
    const sheetNames = populatedSheets.map(({ name }) => name).join(', ');
    throw new ApiError('import_several_sheets', `Several sheets list people: ${sheetNames}`);
  }
  return populatedSheets[0]?.rows ?? [];
}

function readDelimitedText(bytes) {
  const text = iconv.decode(bytes, chardet.detect(bytes)).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Error('The content is binary');

  // The header decides the delimiter: title rows mislead a guess based on field counts.
  const [header] = DELIMITERS.flatMap((delimiter) => {
    const candidate = findHeader(
      Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data,
    );
    return candidate ? [{ ...candidate, delimiter }] : [];
  }).sort(compareHeaders);
  if (!header) throw createMissingHeaderError();

  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter });
  if (errors.length > 0) {
    const message = `Row ${errors[0].row + 1} has a quotation mark that is not closed at the end of its cell`;
    throw new ApiError('import_quote_unclosed', message);
  }
  // An unquoted delimiter inside a cell shifts the cells after it beyond the header.
  return extractRows(data, header).map((row) => ({
    ...row,
    hasExtraCells: data[row.rowNumber - 1].slice(header.cells.length).some(cleanCell),
  }));
}

/** Returns the people listed in the bytes of a CSV, TSV or XLSX file, or throws an ApiError. */
export async function readImportFile(bytes) {
  const isZipArchive = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  try {
    return isZipArchive ? await readWorkbook(bytes) : readDelimitedText(bytes);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('import_unreadable', `The file is not CSV, TSV or XLSX: ${error.message}`);
  }
}
