import { TEST_NOW } from '../../test/testServer';
import { getButton, getTab } from './locators';
import { pressKeys } from './recording';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the instant `dayCount` days and `minuteCount` minutes before the tests' start time. */
export const getPastInstant = (dayCount, minuteCount = 0) =>
  new Date(TEST_NOW - dayCount * DAY_MS - minuteCount * 60_000).toISOString();

export const openHistory = (page) => getTab(page, 'History').click();

export const getReadingRow = (page, value) => getButton(page, new RegExp(`^${value} °C`));

export const getChart = (page) => page.getByRole('img', { name: /^Chart of the highest/ });

/** Opens member detail from the roster on a group administrator's Home. */
export const openMember = async (page, tabName, personName) => {
  await getTab(page, new RegExp(`^${tabName}`)).click();
  await page.getByRole('button').filter({ hasText: personName }).click();
};

export const confirmDeletion = async (page) => {
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
};

/** Edits a stored reading through the API, as `person`. */
export const patchReading = (server, person, { id }, changes) =>
  server.as(person).patch(`/readings/${id}`, { ...changes, updatedAt: server.getNow() });

/** Edits the value of the reading on screen. */
export const replaceValue = async (page, keys) => {
  await getButton(page, 'Edit').click();
  await pressKeys(page, keys);
  await getButton(page, 'Save').click();
};
