import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { setOnline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import {
  createMemberScenario,
  pressKeys,
  recordRejectedReadings,
  recordTemperature,
} from '../support/recording';

const RECENT_VALUES = { '04': 36.5, '05': 37.8, '06': 36.6, '08': 36.7, '09': 36.5 };
const CONTENT = {
  readings: Object.entries(RECENT_VALUES).map(([day, valueC]) => ({
    person: 'mei',
    valueC,
    measuredAt: `2026-03-${day}T07:30:00Z`,
  })),
  announcements: [
    { title: 'New thermometers at the gate' },
    { title: 'Flu vaccinations on Friday', pinned: true },
  ],
};

const captureSheet = async (page, buttonName, title, screenName) => {
  await page.getByRole('button', { name: buttonName }).click();
  const sheet = page.getByRole('dialog', { name: title });
  await captureWhenVisible(sheet, screenName);
  await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
};

test('member Home and guidance', async ({ server, openApp, setClock }) => {
  const { people, groups } = await createMemberScenario(server, CONTENT);
  const page = await openApp(people.mei);
  await captureWhenVisible(page.getByText('Due by 08:30 · Last 36.5 °C, yesterday'), 'member-home');

  await server.as(people.admin).post(`/groups/${groups.a.id}/remind`);
  await setClock('2026-03-10T08:40:00Z');
  await captureWhenVisible(page.getByText('Please record your temperature'), 'member-home-overdue');

  await setOnline(page, false);
  await recordTemperature(page, '376');
  await captureWhenVisible(getHeading(page, 'Fever: 37.5 °C or above'), 'member-home-fever');

  await getButton(page, 'Read the full guidance').click();
  await captureWhenVisible(getHeading(page, 'Fever guidance'), 'guidance');
});

test('member Home while away, and after an earlier fever', async ({ server, openApp }) => {
  const { people } = await createMemberScenario(server, {
    people: { ben: { name: 'Benedict Alexander Featherstonehaugh-Carter', group: 'a' } },
    absences: [{ person: 'ben', endDate: '2026-03-13' }],
    readings: [
      { person: 'mei', valueC: 38.4, measuredAt: '2026-03-10T06:10:00Z' },
      { person: 'mei', valueC: 36.8, enteredBy: 'admin', symptoms: ['cough', 'chills'] },
    ],
  });
  const absentPage = await openApp(people.ben);
  await captureWhenVisible(getHeading(absentPage, 'Away until 13 Mar'), 'member-home-away');

  const page = await openApp(people.mei);
  await captureWhenVisible(page.getByText('38.4 °C at 06:10'), 'member-home-earlier-fever');
});

test('record form', async ({ server, openApp }) => {
  const { people } = await createMemberScenario(server);
  const page = await openApp(people.mei);
  await getButton(page, 'Record temperature').click();
  await pressKeys(page, '365');
  await captureScreen(page, 'record');

  await captureSheet(page, /^Time measured/, 'Time measured', 'record-time');
  await captureSheet(page, 'Symptoms', 'Symptoms', 'record-symptoms');
  await captureSheet(page, 'Note', 'Add a note', 'record-note');

  for (let count = 0; count < 3; count += 1) await getButton(page, 'Delete digit').click();
  await pressKeys(page, '986');
  await captureScreen(page, 'record-out-of-range');
});

test('an administrator’s own fever, and the proxy record form', async ({ server, openApp }) => {
  const { people } = await createMemberScenario(server, {
    people: { ben: { name: 'Ben Carter', group: 'a', referenceNumber: '00417' } },
    readings: [{ person: 'admin', valueC: 38.1 }],
  });
  const page = await openApp(people.admin);
  await captureWhenVisible(getHeading(page, 'Fever: 37.5 °C or above'), 'admin-own-fever');

  await getButton(page, 'Fill in for Ben Carter').click();
  await pressKeys(page, '3');
  await captureScreen(page, 'record-proxy');
});

test('reminder settings', async ({ server, openApp }) => {
  const { people } = await createMemberScenario(server, {
    people: { ben: { group: 'a', reminderTime: '07:30' } },
  });
  const page = await openApp(people.ben, { notificationPermission: 'denied' });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminder-denied');
});

test('unsent entries', async ({ server, openApp }) => {
  const { people } = await createMemberScenario(server);
  const page = await openApp(people.mei);
  await recordRejectedReadings(page, server, ['366']);
  await expect(page.getByText('1 item not saved')).toBeVisible();
  await setOnline(page, false);
  await recordTemperature(page, '381');

  await getButton(page, 'Review').click();
  await captureWhenVisible(page.getByText('Waiting to send', { exact: true }), 'unsent');
});
