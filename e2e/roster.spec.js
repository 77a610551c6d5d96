import { createClassPeople } from '../test/rosterFactories';
import { setOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getRow, getTab } from './support/locators';
import { dropResponses } from './support/network';
import { createKeyTapper } from './support/roster';

const createClass = (server, { group, people, ...scenario } = {}) =>
  server.createOrganisation({
    groups: { a: { name: 'Class 7B', dailyDeadline: '08:30', ...group } },
    people: {
      admin: { name: 'Daniel Okafor', role: 'groupAdmin', group: 'a' },
      amara: { name: 'Amara Diallo', group: 'a' },
      ben: { name: 'Ben Carter', group: 'a' },
      mei: { name: 'Mei Lin', group: 'a' },
      ...people,
    },
    readings: [{ person: 'mei' }],
    ...scenario,
  });

const getProxyEntryButtons = (page) => page.getByRole('button', { name: /^Fill in for / });

const recordProxyReading = async (page, name, digits) => {
  await getButton(page, `Fill in for ${name}`).click();
  const tapKeys = await createKeyTapper(page);
  await tapKeys(digits);
  await getButton(page, 'Save').click();
};

test('lists the two unmeasured people of three, and one after a proxy reading', async ({
  server,
  openApp,
}) => {
  const { people } = await createClass(server);
  const page = await openApp(people.admin);

  await getTab(page, 'Not measured: 2').click();
  await expect(getProxyEntryButtons(page)).toHaveCount(2);

  await recordProxyReading(page, 'Ben Carter', '365');
  await expect(getTab(page, 'Not measured: 1')).toBeVisible();
  await expect(getProxyEntryButtons(page)).toHaveCount(1);

  const memberPage = await openApp(people.ben);
  await memberPage.getByRole('tab', { name: 'History' }).click();
  await expect(getRow(memberPage, /36\.5.*Entered by group administrator/)).toBeVisible();
});

test('lists the fevers after the last unmeasured person is filled in', async ({
  server,
  openApp,
}) => {
  const { people } = await createClass(server, {
    readings: [{ person: 'mei', valueC: 38 }, { person: 'amara' }],
  });
  const page = await openApp(people.admin);
  await recordProxyReading(page, 'Ben Carter', '365');

  await getButton(page, 'See who has a fever').click();

  await expect(getRow(page, 'Mei Lin')).toBeVisible();
});

test('reminds the unmeasured by email and on their Home', async ({ server, openApp }) => {
  const { people } = await createClass(server, { people: { pupil: { group: 'a', email: null } } });
  const page = await openApp(people.admin);

  await getButton(page, 'Remind unmeasured').click();

  await expect(page.getByText('Reminded 2 people. 1 has no email.')).toBeVisible();
  await expect(getRow(page, /Ben Carter.*reminded 07:4\d/)).toBeVisible();
  expect(await server.getMail(people.ben.email)).toHaveLength(1);
  expect(await server.getMail(people.mei.email)).toHaveLength(0);
  const memberPage = await openApp(people.ben);
  await expect(memberPage.getByText(/An administrator reminded you at 07:4\d/)).toBeVisible();
});

test('turns overdue at the deadline and starts again at midnight, without a refresh', async ({
  server,
  openApp,
  setClock,
}) => {
  const { people } = await createClass(server);
  const page = await openApp(people.admin);
  await expect(page.getByText(/Due 08:30 · in 4\d min/)).toBeVisible();

  await setClock('2026-03-10T08:30:05Z');
  await expect(page.getByText('Deadline 08:30 passed')).toBeVisible();
  await expect(page.getByText('Overdue since 08:30')).toHaveCount(2);

  await setClock('2026-03-11T00:00:05Z');
  await expect(getTab(page, 'Not measured: 3')).toBeVisible();
  await expect(page.getByText(/Overdue/)).toHaveCount(0);
});

test('shows no check and nobody overdue on Sunday, for a Monday-to-Friday group', async ({
  server,
  openApp,
  setClock,
}) => {
  await setClock('2026-03-15T11:00:00Z');
  const { people } = await createClass(server, { group: { measurementWeekdays: [1, 2, 3, 4, 5] } });
  const page = await openApp(people.admin);

  await expect(page.getByText('No check today', { exact: true }).last()).toBeVisible();
  await expect(getTab(page, 'Measured: 1')).toBeVisible();
  await expect(getTab(page, 'Not measured: 0')).toBeVisible();
  await expect(page.getByText(/Overdue|Deadline/)).toHaveCount(0);
  await expect(getButton(page, 'Remind unmeasured')).toBeHidden();
});

test('offers a roll call on yesterday’s roster, without yesterday’s statuses', async ({
  server,
  openApp,
  setClock,
}) => {
  const absences = [{ person: 'amara', endDate: '2026-03-12' }];
  const { people } = await createClass(server, { absences });
  const page = await openApp(people.admin);
  await expect(getTab(page, 'Measured: 1')).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Ben Carter'));

  await setOnline(page, false);
  await setClock('2026-03-11T09:00:00Z');
  await page.reload();

  await expect(getRow(page, /Mei Lin.*Status unknown/)).toBeVisible();
  await expect(getRow(page, /Amara Diallo.*Off sick until tomorrow/)).toBeVisible();
  await getButton(page, 'Start roll call').click();
  await expect(page.getByText('next: Mei Lin')).toBeVisible();
});

test('marks the roster as out of date when the server stops answering', async ({
  server,
  openApp,
}) => {
  const { people } = await createClass(server);
  const page = await openApp(people.admin);
  await expect(getTab(page, 'Not measured: 2')).toBeVisible();

  await dropResponses(page, 'GET /roster');
  await page.clock.fastForward(30_000);

  await expect(page.getByText('Thermoroll can’t be reached')).toBeVisible();
  await expect(getProxyEntryButtons(page)).toHaveCount(2);
});

test('ends an absence offline and sends it after reconnecting', async ({ server, openApp }) => {
  const { people, groups } = await createClass(server, { absences: [{ person: 'ben' }] });
  const page = await openApp(people.admin);
  await getButton(page, 'Change days away for Ben Carter').click();
  await setOnline(page, false);

  await getButton(page, 'No longer away').click();
  await expect(getTab(page, 'Not measured: 2')).toBeVisible();

  await setOnline(page, true);
  await expect
    .poll(() => server.as(people.admin).get('/roster', { groupId: groups.a.id }))
    .toMatchObject({ counts: { absentCount: 0 } });
});

test('switches groups, and finds a namesake by reference number', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({
    groups: { a: { name: 'Class 7B' }, b: { name: 'Class 8A' } },
    people: {
      admin: { role: 'groupAdmin', administers: ['a', 'b'] },
      first: { name: 'Jia Wang', group: 'b', referenceNumber: '00417' },
      second: { name: 'Jia Wang', group: 'b', referenceNumber: '00522' },
    },
  });
  const page = await openApp(people.admin);

  await page.getByRole('radio', { name: 'Class 8A · 2 left' }).click();
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('522');

  await expect(getProxyEntryButtons(page)).toHaveCount(1);
  await expect(getButton(page, 'Fill in for Jia Wang (No. 00522)')).toBeVisible();
});

test('gives a chief administrator the same roster and actions', async ({ server, openApp }) => {
  const { people } = await createClass(server);
  const page = await openApp(people.chief);

  await getRow(page, /Class 7B/).click();
  await getButton(page, 'Start roll call').click();

  await expect(getHeading(page, 'Amara Diallo')).toBeVisible();
});

test('mounts only the visible rows of 500, and keeps the scroll position on a poll', async ({
  server,
  openApp,
}) => {
  const { people } = await server.createOrganisation({
    groups: { a: {} },
    people: createClassPeople(500),
  });
  const page = await openApp(people.admin);
  await expect(getTab(page, 'Not measured: 500')).toBeVisible();
  await getRow(page, 'Pupil 001').hover();
  await page.mouse.wheel(0, 3000);
  const row = getButton(page, 'Fill in for Pupil 043');
  await expect(row).toBeInViewport();
  expect(await getProxyEntryButtons(page).count()).toBeLessThan(40);

  const absence = { startDate: '2026-03-10', endDate: '2026-03-10', reason: 'sick' };
  await server.as(people.admin).put(`/people/${people.pupil499.id}/absence`, absence);
  await page.clock.fastForward(30_000);

  await expect(getTab(page, 'Not measured: 499')).toBeAttached();
  await expect(row).toBeInViewport();
});
