import { setOnline } from './support/device';
import { expect, test } from './support/fixtures';
import {
  confirmDeletion,
  getChart,
  getPastInstant,
  getReadingRow,
  openHistory,
  replaceValue,
} from './support/history';
import { getButton, getHeading } from './support/locators';
import { createMemberScenario, listReadings, recordTemperature } from './support/recording';

const openOwnReading = async (page, value) => {
  await openHistory(page);
  await getReadingRow(page, value).click();
};

const createSingleReading = (server) =>
  createMemberScenario(server, { readings: [{ person: 'mei', valueC: 36.5, note: 'After PE' }] });

test('a member edits a reading, then deletes it', async ({ server, openApp }) => {
  const { people } = await createSingleReading(server);
  const page = await openApp(people.mei);
  await openOwnReading(page, '36.5');

  await replaceValue(page, '369');
  await expect
    .poll(() => listReadings(server, people.mei))
    .toMatchObject([{ valueC: 36.9, note: 'After PE' }]);
  await getButton(page, 'Back').click();
  await expect(getReadingRow(page, '36.9')).toContainText('Edited');

  await getReadingRow(page, '36.9').click();
  await confirmDeletion(page);
  await expect(getHeading(page, 'No readings yet')).toBeVisible();
  await expect.poll(() => listReadings(server, people.mei)).toEqual([]);
});

test('Edit and Delete give way to the reason when the edit window expires', async ({
  server,
  openApp,
  setClock,
}) => {
  const { people } = await createSingleReading(server);
  const page = await openApp(people.mei);
  await openOwnReading(page, '36.5');
  await expect(getButton(page, 'Edit')).toBeVisible();

  await setClock('2026-03-11T08:00:00Z');

  await expect(page.getByText(/entered more than 24 hours ago/)).toBeVisible();
  await expect(getButton(page, /^(Edit|Delete)$/)).toHaveCount(0);
});

test('a pending reading is edited offline, beside the cached history', async ({
  server,
  openApp,
}) => {
  const { people } = await createMemberScenario(server, {
    readings: [{ person: 'mei', valueC: 36.1, measuredAt: getPastInstant(1) }],
  });
  const page = await openApp(people.mei);
  await expect(page.getByText(/36\.1 °C, yesterday/)).toBeVisible();
  await setOnline(page, false);
  await recordTemperature(page, '365');
  await page.reload();
  await openHistory(page);
  await expect(getReadingRow(page, '36.1')).toBeVisible();
  await expect(getReadingRow(page, '36.5')).toContainText('Pending sync');

  await getReadingRow(page, '36.5').click();
  await replaceValue(page, '368');
  await expect(getHeading(page, 'Reading')).toBeVisible();
  await setOnline(page, true);

  await expect(page.getByText(/^You can change this until/)).toBeVisible();
  expect(await listReadings(server, people.mei)).toMatchObject([
    { valueC: 36.8 },
    { valueC: 36.1 },
  ]);
});

test('the chart includes later pages, and the list pages back to the oldest reading', async ({
  server,
  openApp,
}) => {
  const createReadings = (length, getMeasuredAt) =>
    Array.from({ length }, (_, index) => ({ person: 'mei', measuredAt: getMeasuredAt(index) }));
  const { people } = await createMemberScenario(server, {
    readings: [
      ...createReadings(100, (index) => getPastInstant(0, index)),
      { person: 'mei', valueC: 39.4, measuredAt: getPastInstant(29) },
      ...createReadings(100, (index) => getPastInstant(40, index)),
      { person: 'mei', valueC: 35.2, measuredAt: getPastInstant(360) },
    ],
  });
  const page = await openApp(people.mei);
  await openHistory(page);
  await expect(getChart(page)).toHaveAccessibleName(/Highest 39\.4 °C, 9 Feb/);

  await getChart(page).hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 20_000);
      return getReadingRow(page, '35.2').isVisible();
    })
    .toBe(true);

  await expect(page.getByText('Saturday 15 March 2025')).toBeVisible();
});
