import { setOnline } from './support/device';
import { expect, test } from './support/fixtures';
import {
  confirmDeletion,
  getReadingRow,
  openHistory,
  openMember,
  patchReading,
} from './support/history';
import { getButton, getHeading, getRow } from './support/locators';
import { createMemberScenario, listReadings, pressKeys } from './support/recording';

test('an offline proxy reading reaches the member, labelled with the role', async ({
  server,
  openApp,
}) => {
  const { people } = await createMemberScenario(server);
  const adminPage = await openApp(people.admin);
  await expect(getButton(adminPage, 'Fill in for Mei Lin')).toBeVisible();
  await setOnline(adminPage, false);
  await openMember(adminPage, 'Not measured', 'Mei Lin');

  await getButton(adminPage, 'Fill in for this person').click();
  await pressKeys(adminPage, ['3', '6', '5', 'Save']);
  await expect(getReadingRow(adminPage, '36.5')).toContainText('Pending sync');
  await setOnline(adminPage, true);
  await expect.poll(() => listReadings(server, people.mei)).toHaveLength(1);

  const memberPage = await openApp(people.mei);
  await openHistory(memberPage);
  await expect(getReadingRow(memberPage, '36.5')).toContainText('Entered by group administrator');
  await getReadingRow(memberPage, '36.5').click();
  await expect(memberPage.getByText(/^Only the person who entered a reading/)).toBeVisible();
});

test('an administrator sees a deleted fever and an edited one', async ({ server, openApp }) => {
  const { people, readings } = await createMemberScenario(server, {
    readings: [
      { person: 'mei', valueC: 38.6 },
      { person: 'mei', valueC: 38.4 },
    ],
  });
  await server.as(people.mei).delete(`/readings/${readings[0].id}`);
  await patchReading(server, people.mei, readings[1], { valueC: 36.6 });
  const page = await openApp(people.admin);

  await openMember(page, 'Measured', 'Mei Lin');

  await expect(getReadingRow(page, '36.6').first()).toContainText('was 38.4 °C (fever)');
  await expect(getReadingRow(page, '38.6')).toContainText(/Fever.*Deleted by Mei Lin/);
  await getReadingRow(page, '38.6').click();
  await expect(page.getByText('This reading was deleted')).toBeVisible();
  await getRow(page, 'History and itineraries').click();
  await expect(getHeading(page, 'Edits and deletions')).toBeVisible();
});

test('an administrator marks a person away, then ends the absence', async ({ server, openApp }) => {
  const { people } = await createMemberScenario(server);
  const getAbsence = async () =>
    (await server.as(people.admin).get(`/people/${people.mei.id}`)).absence;
  const page = await openApp(people.admin);
  await openMember(page, 'Not measured', 'Mei Lin');

  for (const name of ['Mark away', '3 days', 'Mark as away']) await getButton(page, name).click();
  await expect.poll(getAbsence).toMatchObject({ endDate: '2026-03-12' });

  for (const name of ['Change days away', 'No longer away']) await getButton(page, name).click();
  await expect(getButton(page, 'Mark away')).toBeVisible();
  await expect.poll(getAbsence).toBeNull();
});

test('a chief administrator deletes another person’s reading after its edit window', async ({
  server,
  openApp,
}) => {
  const { people } = await createMemberScenario(server, {
    readings: [{ person: 'mei', valueC: 36.5 }],
  });
  await server.setClock('2026-03-12T07:00:00Z');
  const page = await openApp(people.chief);
  await getRow(page, /^Class 7B/).click();
  await openMember(page, 'Not measured', 'Mei Lin');
  await getReadingRow(page, '36.5').click();

  await confirmDeletion(page);

  await expect(getReadingRow(page, '36.5')).toContainText('Deleted by you');
  expect(await listReadings(server, people.mei)).toEqual([]);
});
