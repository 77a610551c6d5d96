import { signIn } from '../support/accounts';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { setOnline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading, getTab } from '../support/locators';
import { delayRequests, failRequests } from '../support/network';
import { startBatchEntry } from '../support/roster';

const NAMES = {
  amara: 'Amara Diallo',
  ben: 'Ben Carter',
  chloe: 'Chloé Martin',
  dev: 'Dev Patel',
  emma: 'Emma Novak',
  farid: 'Farid Haddad',
  greta: 'Greta Olsen',
  jia: 'Jia Wang',
  otherJia: 'Jia Wang',
  max: 'Maximiliana Featherstonehaugh-Adeyemi',
  mei: 'Mei Lin',
  tom: 'Tom Nguyen',
};

const getInstant = (time) => `2026-03-10T${time}:00Z`;

const SCHOOL = {
  groups: {
    a: { name: 'Class 7B', dailyDeadline: '08:30' },
    b: { name: 'Class 8A', measurementWeekdays: [1] },
    c: { name: 'Choir' },
  },
  people: {
    admin: { name: 'Daniel Okafor', role: 'groupAdmin', administers: ['a', 'b'] },
    unassigned: { name: 'Ruth Adler', role: 'groupAdmin' },
    newcomer: { group: 'a', status: 'invited' },
    noah: { name: 'Noah Fischer', group: 'b' },
    ...Object.fromEntries(
      Object.entries(NAMES).map(([key, name], index) => [
        key,
        { name, group: 'a', referenceNumber: `00${416 + index}` },
      ]),
    ),
  },
  readings: [
    { person: 'admin', valueC: 36.4, measuredAt: getInstant('07:12') },
    { person: 'emma', valueC: 36.7, measuredAt: getInstant('07:20') },
    { person: 'farid', valueC: 36.2, enteredBy: 'admin' },
    { person: 'greta', valueC: 37.2, measuredAt: getInstant('07:05'), symptoms: ['fatigue'] },
    { person: 'greta', valueC: 36.8 },
    { person: 'otherJia', valueC: 36.6 },
    { person: 'mei', valueC: 37.6, measuredAt: getInstant('07:02') },
    { person: 'mei', valueC: 36.9 },
    { person: 'tom', valueC: 38.1, symptoms: ['cough', 'soreThroat'] },
  ],
  absences: [{ person: 'chloe', endDate: '2026-03-13' }],
  itineraries: [{ person: 'tom', highRisk: true }],
};

test('roster', async ({ server, openApp, setClock }) => {
  const { people } = await server.createOrganisation(SCHOOL);
  const page = await openApp(people.admin);

  await getTab(page, 'Measured: 6').click();
  await captureScreen(page, 'roster-measured');
  await getTab(page, 'Fever: 2').click();
  await captureScreen(page, 'roster-fever');

  await setClock(getInstant('08:42'));
  await getTab(page, 'Not measured: 5').click();
  await captureScreen(page, 'roster-unmeasured');

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('ia');
  await captureScreen(page, 'roster-search');
  await getButton(page, 'Cancel').click();

  await page.getByRole('radio', { name: /Class 8A/ }).click();
  await captureScreen(page, 'roster-no-check');

  await page.getByRole('radio', { name: /Class 7B/ }).click();
  await setOnline(page, false);
  await setClock('2026-03-11T07:40:00Z');
  await captureWhenVisible(page.getByText('Today’s statuses aren’t known yet'), 'roster-outdated');
});

test('empty rosters', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation(SCHOOL);

  const adminPage = await openApp(people.unassigned);
  await captureWhenVisible(
    getHeading(adminPage, 'You don’t manage a group yet'),
    'roster-no-group',
  );

  const chiefPage = await openApp(people.chief);
  await chiefPage.getByRole('button', { name: /Choir/ }).click();
  await captureWhenVisible(getHeading(chiefPage, 'Nobody in Choir yet'), 'roster-empty');
});

test('a roster that does not load', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation(SCHOOL);
  const page = await openApp();
  await failRequests(page, 'GET /roster');
  const releaseRoster = await delayRequests(page, 'GET /roster');
  await signIn(page, people.admin);
  await captureWhenVisible(getHeading(page, 'Hello, Daniel Okafor'), 'roster-loading');
  releaseRoster();
  await captureWhenVisible(getButton(page, 'Retry'), 'roster-error');
});

test('batch entry', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation(SCHOOL);
  const page = await openApp(people.admin);
  await expect(getTab(page, 'Not measured: 5')).toBeVisible();
  await setOnline(page, false);
  const tapKeys = await startBatchEntry(page);
  await captureScreen(page, 'batch-start');

  await tapKeys('36438');
  await captureScreen(page, 'batch-entry');
  await tapKeys('2');
  await captureScreen(page, 'batch-fever');
  await getButton(page, 'Save fever').click();

  await getButton(page, 'Away').click();
  await captureScreen(page, 'batch-away');
  await getButton(page, 'Mark as away').click();

  await getButton(page, 'Pick a name').click();
  await captureScreen(page, 'batch-grid');
  await getButton(page, NAMES.max).click();
  await getButton(page, 'Details').click();
  await tapKeys('986');
  await captureScreen(page, 'batch-out-of-range');
  await getButton(page, 'Clear').click();
  await tapKeys('366');

  await page.getByRole('radio', { name: 'In order' }).click();
  await getButton(page, 'Skip').click();
  await captureScreen(page, 'batch-summary');

  await getButton(page, 'Undo').click();
  await tapKeys('365');
  await setOnline(page, true);
  await getButton(page, 'Done').click();
  await captureWhenVisible(getHeading(page, 'Everyone here has measured'), 'roster-complete');
});
