import { pickDateTime } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createRecordsScenario, getRecordRows } from './support/records';

const openRecords = async (openApp, person) => {
  const page = await openApp(person);
  await page.getByRole('tab', { name: 'Records' }).click();
  return page;
};

const getPersonRows = (page) => page.getByRole('button', { name: /^[A-Z]{2} |Class \d/ });

test('Home totals equal the sum of its rows, with fevers first', async ({ server, openApp }) => {
  const { people } = await createRecordsScenario(server);

  const page = await openApp(people.chief);

  await expect(page.getByText('3 of 5 measured')).toBeVisible();
  await expect(page.getByText('1 away sick')).toBeVisible();
  const rows = page.getByRole('button', { name: /of \d+ measured/ });
  await expect(rows.nth(0)).toHaveAccessibleName('Class 9C, 2 of 2 measured, 1 with a fever');
  await expect(rows.nth(1)).toHaveAccessibleName('Class 7B, 1 of 2 measured, 1 overdue');
  await expect(rows.nth(2)).toHaveAccessibleName(/^Administrators & others, 0 of 1 measured/);
});

test('one tap shows who has a fever', async ({ server, openApp }) => {
  const { people } = await createRecordsScenario(server);
  const page = await openApp(people.chief);

  await getButton(page, 'Fever: 1').click();

  await expect(getRecordRows(page)).toHaveText([/Tom Nguyen/]);
});

test('three taps show who was not measured last Tuesday', async ({ server, openApp }) => {
  const { people } = await createRecordsScenario(server);
  const page = await openRecords(openApp, people.chief);

  await page.getByTestId('fever-bar-2026-03-03').click();
  await expect(getRecordRows(page)).toHaveText([/Sofia Rossi/, /Ben Carter/]);
  await page.getByRole('button', { name: 'Who was not measured' }).click();

  await expect(getPersonRows(page)).toHaveText([
    /Amara Diallo/,
    /Daniel Okafor/,
    /Ivy Chen/,
    /Tom Nguyen/,
  ]);
});

test('filters combine', async ({ server, openApp }) => {
  const { people } = await createRecordsScenario(server);
  const page = await openRecords(openApp, people.chief);

  await page.getByRole('checkbox', { name: 'Fever' }).click();
  await expect(getRecordRows(page)).toHaveText([/Tom Nguyen/, /Ben Carter/]);
  await getButton(page, 'Group: All groups').click();
  await page.getByRole('radio', { name: 'Class 7B' }).click();

  await expect(getRecordRows(page)).toHaveText([/Ben Carter/]);
});

test('search finds a reference number', async ({ server, openApp }) => {
  const { people } = await createRecordsScenario(server);
  const page = await openRecords(openApp, people.chief);

  await page.getByPlaceholder('Search by name or number').fill('00417');

  await expect(getRecordRows(page)).toHaveText([/Amara Diallo.*Filled in/]);
});

test('a chosen range limits the list', async ({ server, openApp }) => {
  const { people } = await createRecordsScenario(server);
  const page = await openRecords(openApp, people.chief);
  await getButton(page, 'Dates: Last 14 days').click();
  await page.getByRole('radio', { name: 'Choose a range' }).click();
  await page.getByRole('button', { name: /^To:/ }).click();
  await pickDateTime(page, '2026-03-05');

  await getButton(page, 'Show records').click();

  await expect(getRecordRows(page)).toHaveText([/Sofia Rossi/, /Ben Carter/]);
});

test('a reading that the chief administrator deletes moves to the Deleted filter', async ({
  server,
  openApp,
}) => {
  const { people } = await createRecordsScenario(server);
  const page = await openRecords(openApp, people.chief);
  await page.getByRole('button', { name: 'Tom Nguyen' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Today · 2 readings')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Deleted' }).click();

  await expect(getRecordRows(page)).toHaveText([/Tom Nguyen/]);
});

test('scrolling loads readings beyond the first page', async ({ server, openApp }) => {
  const oldestReading = { person: 'ben', measuredAt: '2026-03-01T07:00:00Z' };
  const { people } = await server.createOrganisation({
    people: { mei: {}, ben: { name: 'Ben Carter' } },
    readings: [oldestReading, ...Array(55).fill({ person: 'mei' })],
  });
  const page = await openRecords(openApp, people.chief);
  await getRecordRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: 'Ben Carter' })).toBeVisible({ timeout: 500 });
  }).toPass();
});
