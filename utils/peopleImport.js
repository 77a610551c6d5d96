import { ROLE_LABELS } from '../data/labels';
import {
  MAX_GROUP_NAME_LENGTH,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_NAME_LENGTH,
  MAX_REFERENCE_NUMBER_LENGTH,
} from '../data/limits';
import { ApiError } from '../services/ApiError';
import { getErrorMessage } from './errorMessages';
import { formatReferenceNumber } from './rosterText';
import { formatNumber, joinDetails } from './text';

const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export const ROW_ERROR_MESSAGES = {
  too_many_cells: 'More cells than column titles. Look for a stray comma.',
  name_missing: 'The name is missing.',
  name_too_long: `The name is longer than ${MAX_NAME_LENGTH} characters.`,
  email_invalid: 'The email is not one valid address.',
  email_repeated: 'Someone else has this email. Give each person their own, or leave it empty.',
  email_required_for_role: 'An administrator needs an email.',
  account_exists: 'This email already has an account in another organisation.',
  role_unknown: 'Unknown role. Use Member, Group administrator or Chief administrator.',
  group_name_too_long: `The group name is longer than ${MAX_GROUP_NAME_LENGTH} characters.`,
  reference_number_too_long: `The reference number is longer than ${MAX_REFERENCE_NUMBER_LENGTH} characters.`,
  reference_number_repeated: 'An earlier row has this reference number.',
  indistinguishable_row: 'Can’t be told apart from someone else. Add a reference number.',
};

export const IMPORT_ERROR_MESSAGES = {
  network_error: 'This needs a connection. Check yours and try again: nobody is added twice.',
  file_unavailable: 'This phone could not open the file. Download it, then choose it again.',
  payload_too_large: `This is too large to read. Keep it under ${MAX_IMPORT_MEGABYTES} MB, or save the sheet as CSV.`,
  import_empty: 'No people are listed. Add a row of column titles, then one row for each person.',
  import_too_many_rows: `More than ${formatNumber(MAX_IMPORT_ROW_COUNT)} people are listed. Import them in parts.`,
  import_header_not_found: 'No name column was found. Start with a row of titles, such as Name.',
  import_several_sheets: 'More than one sheet lists people. Save each as its own file.',
  import_quote_unclosed: 'A quotation mark is never closed. Close or remove it.',
  import_unreadable: 'This file can’t be read. Save it as .xlsx or CSV and try again.',
  reference_number_taken: 'Two reference numbers differ only in spelling. Change one of them.',
};

/** The user's words for a refused file, with the row number when the server's message has one. */
export const describeImportError = (error) => {
  const rowNumber =
    error.code === 'import_quote_unclosed' && error.message.match(/row (\d+)/i)?.[1];
  const text = getErrorMessage(error, IMPORT_ERROR_MESSAGES);
  return rowNumber ? `Row ${rowNumber}: ${text}` : text;
};

/** Wraps pasted rows in the interface of a picked file. */
export const createTextFile = (text) => {
  const { buffer } = new TextEncoder().encode(text);
  return { name: 'Pasted rows', size: buffer.byteLength, readBytes: async () => buffer };
};

/** Resolves to the bytes of `file`, and refuses an empty or oversized one without reading it. */
export const readImportFile = async (file) => {
  if (file.size === 0) throw new ApiError({ code: 'import_empty', message: 'file.size is 0' });
  if (file.size > MAX_IMPORT_BYTES) {
    const message = `file.size ${file.size} exceeds ${MAX_IMPORT_BYTES} bytes`;
    throw new ApiError({ code: 'payload_too_large', message });
  }
  return file.readBytes();
};

export const groupRowsByAction = (rows) => {
  const rowsByAction = { error: [], invite: [], create: [], skip: [] };
  for (const row of rows) rowsByAction[row.importAction].push(row);
  return rowsByAction;
};

/** The action whose rows the preview lists first: errors, when there are any. */
export const getInitialAction = (rowsByAction) =>
  Object.keys(rowsByAction).find((action) => rowsByAction[action].length > 0);

export const describeImportRow = (row) =>
  joinDetails(
    row.groupName,
    row.role !== 'member' && ROLE_LABELS[row.role],
    formatReferenceNumber(row),
    row.email,
  );
