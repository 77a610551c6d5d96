import {
  createSchool,
  expectHome,
  NEW_PASSWORD,
  openSettings,
  signIn,
  submitForm,
} from './support/accounts';
import { setOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { failRequests } from './support/network';
import { recordTemperature } from './support/recording';

const INVALID_CREDENTIALS = { code: 'invalid_credentials' };

const recordUnsentReading = async (page) => {
  await failRequests(page, 'POST /readings');
  await recordTemperature(page, '365');
  await expect(page.getByText('Pending sync').first()).toBeVisible();
};

const deleteAccount = async (page, { password }) => {
  await openSettings(page, 'Delete my account');
  await submitForm(page, { Password: password }, 'Delete account for good');
};

test('a new name appears on Home', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.mei);

  await openSettings(page, 'Profile');
  await submitForm(page, { 'Your name': '林美' }, 'Save');
  await expect(getHeading(page, 'Settings')).toBeVisible();
  await getButton(page, 'Back').click();

  await expectHome(page, '林美');
});

test('a password change keeps this phone signed in', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.mei);
  await openSettings(page, 'Change password');

  await submitForm(page, { 'Current password': 'wrong', 'New password': NEW_PASSWORD }, 'Save');
  await expect(page.getByText('That isn’t your current password.')).toBeVisible();
  await submitForm(page, { 'Current password': people.mei.password }, 'Save');
  await expect(page.getByText('Password changed.')).toBeVisible();

  const profileResponse = page.waitForResponse(`${server.apiUrl}/me`);
  await page.reload();
  expect((await profileResponse).ok()).toBe(true);
  await expect(server.signIn(people.mei)).rejects.toMatchObject(INVALID_CREDENTIALS);
});

test('the fever alert switch changes only when the server has stored it', async ({
  server,
  openApp,
}) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.admin);
  const alertSwitch = page.getByRole('switch', { name: 'Fever alerts' });
  await openSettings(page);

  await setOnline(page, false);
  await alertSwitch.click();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await expect(alertSwitch).toBeChecked();

  await setOnline(page, true);
  await alertSwitch.click();
  await expect
    .poll(async () => (await server.as(people.admin).get('/me')).person.feverAlertsEnabled)
    .toBe(false);
});

test('a chief administrator changes the threshold and timezone', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.chief);
  await openSettings(page, 'Organisation settings');

  await getButton(page, 'Lower the threshold').click();
  await page.getByRole('button', { name: /^Timezone/ }).click();
  await page.getByPlaceholder('Search by city or country').fill('mumbai');
  await page.getByRole('radio', { name: 'Kolkata' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /Fever threshold.*37\.4 °C/ })).toBeVisible();
  const { organisation } = await server.as(people.mei).get('/me');
  expect(organisation).toMatchObject({ feverThresholdC: 37.4, timezone: 'Asia/Kolkata' });
});

test('signing out warns about unsent entries', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.mei);
  await recordUnsentReading(page);

  await openSettings(page, 'Sign out');

  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('1 item has not been sent');
  await getButton(dialog, 'Sign out').click();
  await expect(getHeading(page, 'Welcome back')).toBeVisible();
});

test('a deactivated person is signed out and told why at sign-in', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.mei);
  await expectHome(page, 'Mei Lin');

  await server.as(people.chief).patch(`/people/${people.mei.id}`, { status: 'deactivated' });
  await page.reload();

  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  await signIn(page, people.mei);
  await expect(page.getByText('This account has been deactivated.')).toBeVisible();
});

test.describe('deleting an account', () => {
  test('erases the sign-in and the outbox', async ({ server, openApp }) => {
    const { people } = await createSchool(server);
    const page = await openApp(people.mei);
    await recordUnsentReading(page);

    await deleteAccount(page, people.mei);

    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(people.mei.id);
    await expect(server.signIn(people.mei)).rejects.toMatchObject(INVALID_CREDENTIALS);
  });

  test('takes one step for the owner of a personal log', async ({ server, openApp }) => {
    const { people } = await server.createOrganisation({ isPersonal: true, type: 'other' });
    const page = await openApp(people.chief);

    await deleteAccount(page, people.chief);

    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  });

  test('lets the last chief administrator delete the organisation', async ({ server, openApp }) => {
    const { people } = await createSchool(server);
    const page = await openApp(people.chief);
    await deleteAccount(page, people.chief);

    await page.getByRole('button', { name: 'Delete organisation' }).click();
    const confirmName = (name) =>
      submitForm(page, { 'Organisation name': name }, 'Delete organisation for good');
    await confirmName('Riverside');
    await expect(page.getByText('Type the name exactly as it is shown.')).toBeVisible();
    await confirmName('Riverside School');

    await expect(page.getByText('Riverside School has been deleted.')).toBeVisible();
    await expect(server.signIn(people.mei)).rejects.toMatchObject(INVALID_CREDENTIALS);
  });
});
