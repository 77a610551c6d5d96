import { getReminders, pickDateTime, tapReminder } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getTab } from './support/locators';
import {
  createMemberScenario,
  listReadings,
  pressKeys,
  recordTemperature,
} from './support/recording';

/** Counts the taps that reach the page from now on. */
const startTapCounter = async (page) => {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  return () => page.evaluate(() => window.tapCount);
};

test('flags 37.6 as a fever, with advice, and raises the group’s fever count', async ({
  server,
  openApp,
}) => {
  const { people } = await createMemberScenario(server);
  const adminPage = await openApp(people.admin);
  await expect(getTab(adminPage, 'Fever: 0')).toBeVisible();
  const page = await openApp(people.mei);

  await recordTemperature(page, '376');

  await expect(getButton(page, 'Latest reading: 37.6 °C, fever')).toContainText('Fever');
  await expect(getHeading(page, 'Fever: 37.5 °C or above')).toBeVisible();
  await expect.poll(() => listReadings(server, people.mei)).toHaveLength(1);
  await adminPage.reload();
  await expect(getTab(adminPage, 'Fever: 1')).toBeVisible();
});

test('blocks 43.0 with the range message', async ({ server, openApp }) => {
  const { people } = await createMemberScenario(server);
  const page = await openApp(people.mei);

  await recordTemperature(page, '430');

  await expect(page.getByRole('alert')).toContainText('Enter a value from 34.0 to 42.0 °C.');
  await expect(getHeading(page, 'Record temperature')).toBeVisible();
  expect(await listReadings(server, people.mei)).toEqual([]);
});

test('takes 5 taps from Home and 4 from the reminder', async ({ server, openApp }) => {
  const { people } = await createMemberScenario(server);
  const page = await openApp(people.mei);
  await expect(getHeading(page, 'Not measured yet')).toBeVisible();
  const getTapCount = await startTapCounter(page);

  await recordTemperature(page, '365');
  await expect(getButton(page, 'Latest reading: 36.5 °C')).toBeVisible();
  expect(await getTapCount()).toBe(5);

  await tapReminder(page);
  await pressKeys(page, '368');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Latest reading: 36.8 °C')).toBeVisible();
  expect(await getTapCount()).toBe(5 + 4);
});

test('stores every field, with a decimal comma and another timezone on the phone', async ({
  server,
  openApp,
}) => {
  const { people } = await createMemberScenario(server, { timezone: 'Europe/Rome' });
  const page = await openApp(people.mei, { locale: 'de-DE', timezoneId: 'America/New_York' });

  await getButton(page, 'Record temperature').click();
  await pressKeys(page, '36.5');
  await page.getByRole('radio', { name: 'Ear' }).click();
  await page.getByRole('button', { name: /^Time measured: Now, 08:4\d Rome time/ }).click();
  await page.getByRole('button', { name: /^Time: / }).click();
  await pickDateTime(page, '00:30');
  await page.getByRole('dialog', { name: 'Time measured' }).getByLabel('Done').click();
  await getButton(page, 'Symptoms').click();
  await page.getByRole('checkbox', { name: 'Cough' }).click();
  await page.getByRole('dialog', { name: 'Symptoms' }).getByLabel('Done').click();
  await getButton(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('喉咙痛 🤒');
  await page.getByRole('dialog', { name: 'Add a note' }).getByLabel('Done').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listReadings(server, people.mei))
    .toMatchObject([
      {
        valueC: 36.5,
        method: 'ear',
        measuredAt: '2026-03-09T23:30:00.000Z',
        localDate: '2026-03-10',
        symptoms: ['cough'],
        note: '喉咙痛 🤒',
      },
    ]);
});

test('shows overdue and then the new day while left open', async ({
  server,
  openApp,
  setClock,
}) => {
  const { people } = await createMemberScenario(server);
  const page = await openApp(people.mei);
  await expect(page.getByText('Due by 08:30')).toBeVisible();

  await setClock('2026-03-10T08:30:30Z');
  await expect(page.getByText('Overdue since 08:30')).toBeVisible();
  await recordTemperature(page, '365');
  await expect.poll(() => listReadings(server, people.mei)).toHaveLength(1);

  await setClock('2026-03-11T00:00:30Z');
  await expect(getHeading(page, 'Not measured yet')).toBeVisible();
  await expect(page.getByText('Due by 08:30 · Last 36.5 °C, yesterday')).toBeVisible();
});

test('turns the daily reminder on, moves it and turns it off', async ({ server, openApp }) => {
  const { people } = await createMemberScenario(server);
  const page = await openApp(people.mei);
  const getFirstReminderDate = async () => (await getReminders(page))[0]?.date.slice(0, 16);

  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect.poll(getFirstReminderDate).toBe('2026-03-10T08:00');

  await page.getByRole('button', { name: 'Reminder time' }).click();
  await page.getByRole('textbox', { name: 'Time' }).fill('0715');
  await getButton(page, 'Save').click();
  await expect.poll(getFirstReminderDate).toBe('2026-03-11T07:15');

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect.poll(() => getReminders(page)).toEqual([]);
});
