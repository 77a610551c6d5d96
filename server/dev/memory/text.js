import { getSpellings } from '../../src/database/textSearch.js';

/** Compares like the database's collation: case and accents are ignored. */
export const compareText = new Intl.Collator('en', { sensitivity: 'base' }).compare;

function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}

export function containsText(value, text) {
  return getSpellings(text).some((spelling) => foldText(value ?? '').includes(foldText(spelling)));
}
