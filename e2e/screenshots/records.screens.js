import { signIn } from '../support/accounts';
import { captureWhenVisible } from '../support/captureScreen';
import { setOnline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { delayRequests, failRequests } from '../support/network';
import { createRecordsScenario, getRecordRows } from '../support/records';

test("the chief administrator's Home", async ({ server, openApp, setClock }) => {
  const { people } = await createRecordsScenario(server);
  const page = await openApp(people.chief);
  await captureWhenVisible(page.getByText('3 of 5 measured'), 'chief-home');
  await getButton(page, 'Not measured: 2').click();
  await captureWhenVisible(getButton(page, 'Fill in for Ben Carter'), 'organisation-roster');
  await getButton(page, 'Back').click();

  await setOnline(page, false);
  await setClock('2026-03-11T07:00:00Z');
  await captureWhenVisible(page.getByText('No figures for today yet'), 'chief-home-offline');
});

test('a new organisation', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({
    people: { chief: { name: 'Grace Adeyemi' } },
  });
  const page = await openApp();
  const restoreSummary = await failRequests(page, 'GET /daily-summary');
  const releaseSummary = await delayRequests(page, 'GET /daily-summary');
  await signIn(page, people.chief);
  await captureWhenVisible(getButton(page, 'Export report'), 'chief-home-loading');
  releaseSummary();
  await captureWhenVisible(getButton(page, 'Retry'), 'chief-home-error');
  await restoreSummary();
  await getButton(page, 'Retry').click();
  await captureWhenVisible(page.getByText('First steps'), 'chief-home-new');

  const releaseReadings = await delayRequests(page, 'GET /readings');
  await page.getByRole('tab', { name: 'Records' }).click();
  await captureWhenVisible(page.getByText('0 readings'), 'records-loading');
  releaseReadings();
  await captureWhenVisible(page.getByText('No recent readings'), 'records-empty');
  await failRequests(page, 'GET /readings');
  await page.getByRole('checkbox', { name: 'Fever' }).click();
  await captureWhenVisible(getButton(page, 'Retry'), 'records-error');
  await setOnline(page, false);
  await page.getByRole('checkbox', { name: 'Filled in' }).click();
  await captureWhenVisible(getHeading(page, 'You’re offline'), 'records-offline');
});

test('Records', async ({ server, openApp }) => {
  const { people } = await createRecordsScenario(server);
  const page = await openApp(people.chief);
  await page.getByRole('tab', { name: 'Records' }).click();
  await captureWhenVisible(getRecordRows(page).first(), 'records');
  await getButton(page, 'Dates: Last 14 days').click();
  await captureWhenVisible(page.getByRole('radio', { name: 'All time' }), 'records-dates');
  await page.getByRole('radio', { name: 'Last 30 days' }).click();
  await page.getByTestId('fever-bar-2026-03-03').click();
  await captureWhenVisible(page.getByText('Tuesday 3 March · 2 readings'), 'records-day');
});

test('the report', async ({ server, openApp }) => {
  const { people } = await createRecordsScenario(server);
  await server.setSmtpRefusalCode(550);
  const page = await openApp(people.chief);
  await getButton(page, 'Export report').click();
  await expect(page.getByText('No reports yet')).toBeVisible();
  const releaseReports = await delayRequests(page, 'GET /reports');
  await getButton(page, 'Email report').click();
  await captureWhenVisible(getHeading(page, 'Preparing your report'), 'export-queued');
  await server.getMail(people.chief.email);
  releaseReports();
  await captureWhenVisible(getHeading(page, 'Report not sent'), 'export-failed');

  await server.setSmtpRefusalCode(null);
  await getButton(page, 'Retry').click();
  await expect.poll(() => server.getMail(people.chief.email)).toHaveLength(1);
  await captureWhenVisible(getHeading(page, 'Report sent'), 'export-sent');
  await getButton(page, 'New report').click();
  await captureWhenVisible(page.getByText('Recent reports'), 'export');
  await setOnline(page, false);
  await captureWhenVisible(page.getByText('Exporting needs a connection'), 'export-offline');
});
