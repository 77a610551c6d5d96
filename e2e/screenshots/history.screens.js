import { signIn } from '../support/accounts';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { setOnline } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  getChart,
  getPastInstant,
  getReadingRow,
  openHistory,
  openMember,
  patchReading,
} from '../support/history';
import { getButton, getHeading, getSkeleton } from '../support/locators';
import { delayRequests, failRequests } from '../support/network';

// From yesterday backwards; null is a missed day.
const DAILY_VALUES = [
  ...[36.4, 36.7, null, 36.4, 36.5, 36.6, 36.3, 36.5, 36.4, 36.6, 36.5, 36.7, 37.0, 37.6, 38.3],
  ...[37.9, 37.2, 36.8, 36.5, 36.6, 36.4, 36.5, 36.7, null, 36.5, 36.6, 36.3, 36.5, 36.4],
];

const pastReadings = DAILY_VALUES.map((valueC, index) => ({
  person: 'tom',
  valueC,
  method: 'ear',
  measuredAt: getPastInstant(index + 1, index),
})).filter(({ valueC }) => valueC !== null);

const feverReading = {
  person: 'tom',
  valueC: 38.1,
  method: 'ear',
  symptoms: ['cough', 'soreThroat'],
  note: 'Felt shivery on the bus. Waiting in the office to be collected.',
};

const createSchool = (server, content) =>
  server.createOrganisation({
    groups: { a: { name: 'Class 7B', dailyDeadline: '07:30' }, b: {} },
    people: {
      admin: { name: 'Daniel Okafor', role: 'groupAdmin', group: 'a' },
      tom: { name: 'Tom Nguyen', group: 'a' },
      long: {
        name: 'Maximiliana Featherstonehaugh-Cholmondeley',
        group: 'a',
        referenceNumber: '00417',
      },
    },
    ...content,
  });

const goBack = (page) => getButton(page, 'Back').click();

test('My history and own readings', async ({ server, openApp }) => {
  const proxyReading = {
    person: 'tom',
    enteredBy: 'admin',
    valueC: 36.2,
    measuredAt: getPastInstant(1, 40),
  };
  const { people } = await createSchool(server, {
    readings: [feverReading, proxyReading, ...pastReadings],
  });
  const page = await openApp(people.tom);
  await openHistory(page);
  await captureWhenVisible(getChart(page), 'history');

  await getChart(page).click();
  await setOnline(page, false);
  await captureWhenVisible(page.getByText('You’re offline').last(), 'history-offline-selected');
  await setOnline(page, true);

  await getReadingRow(page, '38.1').click();
  await captureWhenVisible(getButton(page, 'Edit'), 'reading-own');

  await getButton(page, 'Delete').click();
  await captureWhenVisible(page.getByRole('alertdialog'), 'reading-delete-dialog');
  await getButton(page, 'Cancel').click();

  await goBack(page);
  await getReadingRow(page, '36.2').click();
  await captureWhenVisible(page.getByText(/^Only the person who entered/), 'reading-proxy');

  await goBack(page);
  await failRequests(page, 'GET /readings/*', { status: 404, code: 'not_found' });
  await getReadingRow(page, '38.1').click();
  await captureWhenVisible(getHeading(page, 'Reading deleted'), 'reading-missing');
});

test('history without content, and a rejected reading', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp();
  const restoreReadings = await failRequests(page, 'GET /readings');
  const releaseReadings = await delayRequests(page, 'GET /readings');
  await signIn(page, people.tom);
  await captureWhenVisible(getHeading(page, 'Hello, Tom Nguyen'), 'member-home-loading');
  await openHistory(page);
  await captureWhenVisible(getSkeleton(page), 'history-loading');
  releaseReadings();
  await captureWhenVisible(getButton(page, 'Retry'), 'history-error');
  await restoreReadings();
  await getButton(page, 'Retry').click();
  await captureWhenVisible(getHeading(page, 'No readings yet'), 'history-empty');

  await failRequests(page, 'POST /readings', { status: 422, code: 'measured_at_in_future' });
  await getButton(page, 'Record temperature').click();
  for (const name of ['3', '6', '5', 'Save']) await getButton(page, name).click();
  await openHistory(page);
  await expect(getReadingRow(page, '36.5')).toContainText('Not saved');
  await captureScreen(page, 'history-not-saved');

  await getReadingRow(page, '36.5').click();
  await captureWhenVisible(getHeading(page, 'Reading'), 'reading-not-saved');
});

test('member detail with revisions', async ({ server, openApp }) => {
  const { people, readings } = await createSchool(server, {
    readings: [
      { person: 'tom', valueC: 38.6, measuredAt: getPastInstant(0, 30) },
      { person: 'tom', valueC: 38.4, measuredAt: getPastInstant(0, 20), symptoms: ['chills'] },
      feverReading,
      ...pastReadings,
    ],
    itineraries: [
      { person: 'tom', place: 'Swimming gala', purpose: 'Competition', highRisk: true },
    ],
  });
  await server.as(people.tom).delete(`/readings/${readings[0].id}`);
  await patchReading(server, people.tom, readings[1], { valueC: 36.9, symptoms: [] });
  const page = await openApp(people.admin);
  await openMember(page, 'Fever', 'Tom Nguyen');
  await expect(getReadingRow(page, '38.6')).toContainText('Deleted by');
  await captureScreen(page, 'member-detail');

  await getReadingRow(page, '38.1').scrollIntoViewIfNeeded();
  await captureScreen(page, 'member-detail-changes');

  await getReadingRow(page, '36.9').first().click();
  await captureWhenVisible(getHeading(page, 'Changes'), 'reading-edited');

  await goBack(page);
  await getReadingRow(page, '38.6').click();
  await captureWhenVisible(getHeading(page, 'Changes'), 'reading-deleted');

  await goBack(page);
  await failRequests(page, 'GET /readings/*', { status: 403, code: 'out_of_scope' });
  await getReadingRow(page, '38.1').click();
  await captureWhenVisible(getHeading(page, 'No longer available to you'), 'reading-out-of-scope');
});

test('member detail states', async ({ server, openApp }) => {
  const { people, groups } = await createSchool(server, {
    absences: [{ person: 'tom', endDate: '2026-03-13' }],
  });
  const page = await openApp(people.admin);
  const releaseRequests = await delayRequests(page, 'GET /readings');
  await openMember(page, 'Not measured', people.long.name);
  await captureWhenVisible(getHeading(page, 'Last 30 days'), 'member-detail-loading');

  releaseRequests();
  await captureWhenVisible(getHeading(page, 'No readings yet'), 'member-detail-empty');

  await goBack(page);
  await setOnline(page, false);
  await openMember(page, 'Not measured', 'Tom Nguyen');
  await captureWhenVisible(
    page.getByText(/full history needs a connection/),
    'member-detail-offline',
  );

  await server.as(people.chief).patch(`/people/${people.tom.id}`, { status: 'deactivated' });
  await setOnline(page, true);
  await captureWhenVisible(page.getByText('Deactivated'), 'member-detail-deactivated');

  await setOnline(page, false);
  await server.as(people.chief).patch(`/people/${people.tom.id}`, { groupId: groups.b.id });
  await setOnline(page, true);
  await captureWhenVisible(
    getHeading(page, 'No longer available to you'),
    'member-detail-out-of-scope',
  );
});
