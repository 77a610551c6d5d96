/** Compares like the database's collation: case and accents are ignored. */
export const compareText = new Intl.Collator('en', { sensitivity: 'base' }).compare;

function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}

export function containsText(value, text) {
  return foldText(value ?? '').includes(foldText(text));
}
