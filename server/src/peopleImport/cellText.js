// Zero-width joiners are not listed, because Persian names and emoji need them.
const INVISIBLE_CHARACTERS = /[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;
// Above every field's limit, so a truncated cell is still reported as too long.
const MAX_CELL_LENGTH = 400;
const EMPTY_PLACEHOLDER = /^([-–—?]+|#?n\/a|none|null)$/i;

/** Returns the text that a spreadsheet shows for `value`, on one line. */
export function cleanCell(value) {
  return String(value ?? '')
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Returns `cell`, or null when it is blank or a placeholder such as "-" or "N/A". */
export function parseOptionalCell(cell) {
  return cell === '' || EMPTY_PLACEHOLDER.test(cell) ? null : cell;
}

/** Removes the notations that exports add to a number: `="00417"`, `'00417` and `417.0`. */
export function parseReferenceNumber(cell) {
  return parseOptionalCell(cell.replace(/^="(.*)"$|^'(.*)$|^(\d+)\.0$/, '$1$2$3'));
}

/** Returns the lower-case address in `cell`, which may be a link or `Name <address>`. */
export function parseEmail(cell) {
  return parseOptionalCell(
    cell.replace(/^[^<>@]*<([^<>]*)>$|^mailto:(.*)$/i, '$1$2').toLowerCase(),
  );
}

export function foldCaseAndAccents(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
