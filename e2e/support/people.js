import { expect } from '@playwright/test';
import { getButton, getField, getRow } from './locators';

export const openPeopleTab = (page) => page.getByRole('tab', { name: 'People' }).click();

export const selectRadio = (page, name) => page.getByRole('radio', { name }).click();

/** Opens "Add people" on the People tab, and chooses the way named `optionLabel`. */
export const startAddingPeople = async (page, optionLabel) => {
  await getButton(page, 'Add people').click();
  await getRow(page.getByRole('dialog'), optionLabel).click();
};

/** Chooses `optionLabel` in the select field named `fieldLabel`. */
export const selectOption = async (page, fieldLabel, optionLabel) => {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}:`) }).click();
  await selectRadio(page.getByRole('dialog'), new RegExp(`^${optionLabel}`));
};

/** Presses the row `rowTitle`, then `confirmLabel` in its dialog. */
export const confirmRowAction = async (page, rowTitle, confirmLabel) => {
  await getRow(page, rowTitle).click();
  await getButton(page.getByRole('alertdialog'), confirmLabel).click();
};

export const expectSnackbar = (page, text) =>
  expect(page.getByRole('status').filter({ hasText: text })).toBeVisible();

export const previewPastedRows = async (page, rows) => {
  await getField(page, 'Pasted rows').fill(rows.map((cells) => cells.join('\t')).join('\n'));
  await getButton(page, 'Preview pasted rows').click();
};

export const createCsvFile = (rows) => ({
  name: 'pupils.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(rows.map((cells) => cells.join()).join('\r\n')),
});
