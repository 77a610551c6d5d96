import { setOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getRow, getTab } from './support/locators';
import {
  createMemberScenario,
  listReadings,
  recordRejectedReadings,
  recordTemperature,
} from './support/recording';

const waitUntilCached = (page, text) =>
  page.waitForFunction((value) => Object.values(localStorage).join().includes(value), text);

test('keeps an offline reading across a restart, and sends it on reconnecting', async ({
  server,
  openApp,
}) => {
  const { people } = await createMemberScenario(server);
  const page = await openApp(people.mei);
  await expect(getHeading(page, 'Not measured yet')).toBeVisible();

  await setOnline(page, false);
  await recordTemperature(page, '367');
  await expect(page.getByText('Pending sync')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Latest reading: 36.7 °C')).toBeVisible();
  await expect(page.getByText('Pending sync')).toBeVisible();
  expect(await listReadings(server, people.mei)).toEqual([]);

  await setOnline(page, true);
  await expect.poll(() => listReadings(server, people.mei)).toHaveLength(1);
  await expect(page.getByText('Pending sync')).toBeHidden();
  const adminPage = await openApp(people.admin);
  await getTab(adminPage, 'Measured: 1').click();
  await expect(getRow(adminPage, /Mei Lin.*36\.7/)).toBeVisible();
});

test('launches Home from the cache in airplane mode', async ({ server, openApp }) => {
  const { people, readings, announcements } = await createMemberScenario(server, {
    readings: [{ person: 'mei', valueC: 36.4, measuredAt: '2026-03-09T07:30:00Z' }],
    announcements: [{ title: 'Flu vaccinations' }],
  });
  const page = await openApp(people.mei);
  await waitUntilCached(page, readings[0].id);
  await waitUntilCached(page, announcements[0].id);

  await setOnline(page, false);
  await page.reload();

  await expect(page.getByText('Due by 08:30 · Last 36.4 °C, yesterday')).toBeVisible();
  await expect(page.getByText(/^Updated today at 07:4\d$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Flu vaccinations' })).toBeVisible();
});

test('corrects one rejected reading and discards another', async ({ server, openApp }) => {
  const { people } = await createMemberScenario(server);
  const page = await openApp(people.mei);
  await recordRejectedReadings(page, server, ['366', '369']);

  await expect(page.getByText('2 items not saved')).toBeVisible();
  await expect(getHeading(page, 'Not measured yet')).toBeVisible();
  await getButton(page, 'Review').click();
  await expect(page.getByText('The time can’t be in the future.')).toHaveCount(2);

  await getButton(page, 'Edit 36.6 °C').click();
  await page.getByRole('button', { name: /^Time measured/ }).click();
  await getButton(page, 'Use current time').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Discard 36.9 °C').click();
  await getButton(page.getByRole('alertdialog'), 'Discard').click();

  await expect(page.getByText('Nothing left to send')).toBeVisible();
  expect(await listReadings(server, people.mei)).toMatchObject([{ valueC: 36.6 }]);
});
