import { parse } from 'csv-parse/sync';

import { pickDateTime, setOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createRecordsScenario } from './support/records';

const openExport = async (openApp, person) => {
  const page = await openApp(person);
  await getButton(page, 'Export report').click();
  return page;
};

const chooseStartDate = async (page, date) => {
  await page.getByRole('button', { name: /^From:/ }).click();
  await pickDateTime(page, date);
};

test('the emailed CSV has one row for each reading of 10 days', async ({ server, openApp }) => {
  const dates = Array.from(
    { length: 10 },
    (_, index) => `2026-03-${String(index + 1).padStart(2, '0')}`,
  );
  const { people } = await server.createOrganisation({
    groups: { a: {}, b: {} },
    people: { mei: { group: 'a' }, ben: { group: 'b' } },
    readings: ['2026-02-28', ...dates].flatMap((date) =>
      ['mei', 'ben'].map((person) => ({ person, measuredAt: `${date}T07:00:00Z` })),
    ),
  });
  const page = await openExport(openApp, people.chief);
  await chooseStartDate(page, '2026-03-01');

  await getButton(page, 'Email report').click();

  await expect(
    page.getByRole('heading', { name: /Preparing your report|Report sent/ }),
  ).toBeVisible();
  const [mail] = await server.getMail(people.chief.email);
  const csv = Buffer.from(mail.attachments[0].contentBase64, 'base64');
  expect(parse(csv, { bom: true, columns: true })).toHaveLength(20);
  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
  await getButton(page, 'New report').click();
  await expect(page.getByText(/All groups · 20 rows/)).toBeVisible();
});

test('the export is prefilled from the Records filters', async ({ server, openApp }) => {
  const { people } = await createRecordsScenario(server);
  const page = await openApp(people.chief);
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByTestId('fever-bar-2026-03-03').click();
  await getButton(page, 'Group: All groups').click();
  await page.getByRole('radio', { name: 'Class 9C' }).click();

  await getButton(page, 'Export').click();

  await expect(getButton(page, 'From: Tue 3 Mar 2026')).toBeVisible();
  await expect(getButton(page, 'To: Tue 3 Mar 2026')).toBeVisible();
  await expect(getButton(page, 'Group: Class 9C')).toBeVisible();
});

test('a range above 31 days is refused', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({});
  const page = await openExport(openApp, people.chief);

  await chooseStartDate(page, '2026-02-07');

  await expect(page.getByText('Choose 31 days or fewer.')).toBeVisible();
});

test('exporting offline says that it needs a connection', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({});
  const page = await openExport(openApp, people.chief);
  await setOnline(page, false);

  await getButton(page, 'Email report').click();

  await expect(page.getByText('Exporting needs a connection. Check yours')).toBeVisible();
});

test('a failed report is sent by Retry', async ({ server, openApp }) => {
  const { people } = await createRecordsScenario(server);
  await server.setSmtpRefusalCode(550);
  const page = await openExport(openApp, people.chief);
  await getButton(page, 'Email report').click();
  await expect(getButton(page, 'New report')).toBeVisible();
  await server.getMail(people.chief.email);
  await expect(page.getByRole('heading', { name: 'Report not sent' })).toBeVisible();
  await server.setSmtpRefusalCode(null);

  await getButton(page, 'Retry').click();

  await expect.poll(() => server.getMail(people.chief.email)).toHaveLength(1);
  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
});
