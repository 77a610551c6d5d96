import { getAppLink } from '../test/testServer';
import {
  createEmail,
  createSchool,
  expectHome,
  getLatestMail,
  NEW_PASSWORD,
  submitForm,
} from './support/accounts';
import { setOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getRow } from './support/locators';
import {
  confirmRowAction,
  expectSnackbar,
  openPeopleTab,
  selectOption,
  selectRadio,
  startAddingPeople,
} from './support/people';

test('an invited member joins and is active under their group', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({ groups: { a: { name: 'Class 7B' } } });
  const email = createEmail('tom');
  const page = await openApp(people.chief);
  await getRow(page, 'Invite people').click();
  await getRow(page, 'Invite by email').click();
  await selectOption(page, 'Group', 'Class 7B');
  await submitForm(page, { Name: 'Tom Okafor', Email: email }, 'Send invitation');
  await expectSnackbar(page, 'Invitation sent');
  await openPeopleTab(page);
  await expect(getRow(page, 'Tom Okafor')).toContainText('Link expires in 7 days');

  const inviteePage = await openApp(null, { link: getAppLink(await getLatestMail(server, email)) });
  await submitForm(inviteePage, { Password: NEW_PASSWORD }, 'Join');
  await expectHome(inviteePage, 'Tom Okafor');

  await selectRadio(page, /^Active/);
  await expect(page.getByRole('button', { name: /Tom Okafor.*Active/ })).toBeVisible();
  await selectRadio(page, 'Groups · 1');
  await getRow(page, /Class 7B.*1 person/).click();
  await getRow(page, '1 person').click();
  await expect(getButton(page, 'Group: Class 7B')).toBeVisible();
  await expect(getRow(page, 'Tom Okafor')).toContainText('Active');
});

test('the last chief administrator cannot demote themselves', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await getRow(page, /Grace Adeyemi.*Active/).click();

  await selectOption(page, 'Role', 'Member');
  await getButton(page, 'Save').click();

  await expect(page.getByText('needs at least one chief administrator')).toBeVisible();
  expect((await server.as(people.chief).get('/me')).person.role).toBe('chiefAdmin');
});

test('a person without a sign-in is on the roster at once, and is invited later', async ({
  server,
  openApp,
}) => {
  const { people } = await createSchool(server);
  const email = createEmail('amara');
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await startAddingPeople(page, 'Add without a sign-in');
  await selectOption(page, 'Group', 'Class 7B');
  await submitForm(page, { Name: 'Amara Diallo' }, 'Add person');
  await expect(getRow(page, 'Amara Diallo')).toContainText('No sign-in');

  await page.getByRole('tab', { name: 'Home' }).click();
  await getRow(page, 'Class 7B').click();
  await getRow(page, /^Amara Diallo/).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await submitForm(page, { Email: email }, 'Send invitation');

  await expect(getButton(page, 'Resend invitation')).toBeVisible();
  expect((await getLatestMail(server, email)).link).toContain('token=');
  const { items } = await server.as(people.chief).get('/people', { search: email });
  expect(items).toMatchObject([{ name: 'Amara Diallo', status: 'active' }]);
});

test('invitations are sent again to everyone, and revoked singly', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({
    people: { chloe: { name: 'Chloe Martin', status: 'invited' }, eli: { status: 'invited' } },
  });
  const page = await openApp(people.chief);
  await openPeopleTab(page);

  await confirmRowAction(page, 'Invite all', 'Send invitations');
  await expectSnackbar(page, '2 people invited');
  expect((await getLatestMail(server, people.eli.email)).link).toContain('token=');

  await getRow(page, 'Chloe Martin').click();
  await confirmRowAction(page, 'Revoke invitation', 'Revoke');
  await expect(page.getByRole('radio', { name: 'People · 2' })).toBeVisible();
  await expect(getRow(page, 'Chloe Martin')).toBeHidden();
});

test('deactivation ends a sign-in until the person is reactivated', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await getRow(page, 'Mei Lin').click();

  await confirmRowAction(page, 'Deactivate', 'Deactivate');
  await expectSnackbar(page, 'Mei Lin deactivated');
  await expect(server.signIn(people.mei)).rejects.toMatchObject({ code: 'account_deactivated' });

  await confirmRowAction(page, 'Reactivate', 'Reactivate');
  await expectSnackbar(page, 'Mei Lin reactivated');
  await expect(server.signIn(people.mei)).resolves.toHaveProperty('refreshToken');
});

test('a group is added, renamed and deleted', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await selectRadio(page, 'Groups');

  await getButton(page, 'Add group').click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await getRow(page, 'Add administrator').click();
  await page.getByRole('searchbox', { name: 'Search people' }).fill('mei');
  await expect(getRow(page, 'Daniel Reyes')).toBeHidden();
  await getRow(page, 'Mei Lin').click();
  await submitForm(page, { 'Group name': 'Kitchen', 'Daily deadline': '0830' }, 'Save');
  await getRow(page, /Kitchen.*Mon–Fri by 08:30.*Mei Lin/).click();

  await submitForm(page, { 'Group name': 'Catering' }, 'Save');
  await getRow(page, /Catering.*Mei Lin/).click();

  await confirmRowAction(page, 'Delete group', 'Delete');
  await expect(page.getByRole('radio', { name: 'Groups · 1' })).toBeVisible();
  await expect(getRow(page, 'Catering')).toBeHidden();
});

test('a group with 100 administrators offers to add no more', async ({ server, openApp }) => {
  const admins = Array.from({ length: 100 }, (_, index) => [
    `admin${index}`,
    { role: 'groupAdmin', administers: ['a'] },
  ]);
  const { people } = await createSchool(server, { people: Object.fromEntries(admins) });
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await page.getByRole('radio', { name: /^Groups/ }).click();

  await getRow(page, 'Class 7B').click();

  await expect(getRow(page, 'Add administrator')).toBeDisabled();
  await expect(page.getByText('A group can have up to 100 administrators.')).toBeVisible();
});

test('inviting offline needs a connection and keeps the input', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const email = createEmail('tom');
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await setOnline(page, false);
  await startAddingPeople(page, 'Invite by email');

  await submitForm(page, { Name: 'Tom Okafor', Email: email }, 'Send invitation');
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await expect(getField(page, 'Email')).toHaveValue(email);

  await setOnline(page, true);
  await getButton(page, 'Send invitation').click();
  await expect(getHeading(page, 'People & groups')).toBeVisible();
  await expect(getRow(page, 'Tom Okafor')).toContainText('Invited');
});

test('an edit survives a refetch and keeps a concurrent change', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const client = server.as(people.chief);
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await getRow(page, 'Mei Lin').click();
  await getField(page, 'Name').fill('Mei Chen');

  await client.patch(`/people/${people.mei.id}`, { referenceNumber: '00417' });
  await setOnline(page, false);
  await setOnline(page, true);
  await expect(getField(page, 'Reference number (optional)')).toHaveValue('00417');
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Mei Chen')).toContainText('No. 00417');
});
