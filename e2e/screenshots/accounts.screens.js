import { getAppLink } from '../../test/testServer';
import {
  createEmail,
  createSchool,
  NEW_PASSWORD,
  openSettings,
  sendInvitation,
  sendPasswordReset,
  signIn,
  submitForm,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { openLink } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';

const captureWithText = async (page, text, name) => {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `account-${name}`);
};

const openRow = (page, name) => page.getByRole('button', { name }).click();

test('login and registration', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, { email: createEmail('mei'), password: 'not the password' });
  await captureWithText(page, 'don’t match', 'login');

  await getButton(page, 'Forgot password').click();
  await captureWithText(page, 'Forgot your password?', 'forgot-password');
  await getButton(page, 'Back').click();

  await getButton(page, 'Request registration').click();
  await captureWithText(page, 'Who is it for?', 'registration');

  await page.getByRole('radio', { name: 'Just me' }).click();
  await getButton(page, 'Send request').click();
  await captureWithText(page, 'Enter your name.', 'registration-personal');

  const values = { 'Your name': 'Ana Costa', Email: createEmail('ana'), Password: NEW_PASSWORD };
  await submitForm(page, values, 'Send request');
  await captureWithText(page, 'Check your email', 'check-email');
});

test('emailed links', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const { mail } = await sendInvitation(server);
  const page = await openApp(people.mei, { link: getAppLink(mail) });
  await captureWithText(page, 'Join Hillside Academy', 'invitation');

  await submitForm(page, { Password: NEW_PASSWORD }, 'Join');
  await captureWithText(page, 'Sign out to continue?', 'switch');
  await getButton(page, 'Cancel').click();

  await openLink(page, getAppLink(await sendPasswordReset(server, people.mei)));
  await captureWithText(page, 'Choose a new password', 'reset-password');

  await openLink(page, 'thermoroll://invitation?token=unknown');
  await captureWithText(page, 'This invitation has expired', 'invitation-expired');

  await openLink(page, 'thermoroll://password-reset?token=unknown');
  await captureWithText(page, 'This link has expired', 'reset-expired');
});

test('settings', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.admin);
  await openSettings(page);
  await captureWithText(page, 'Fever alerts', 'settings');

  await page.getByText('Delete my account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-settings-end');

  for (const [title, name] of [
    ['Profile', 'profile'],
    ['Change password', 'change-password'],
    ['About and privacy', 'about'],
    ['Delete my account', 'delete'],
  ]) {
    await openRow(page, title);
    await expect(getHeading(page, title)).toBeVisible();
    await captureScreen(page, `account-${name}`);
    await getButton(page, 'Back').click();
  }
});

test('organisation settings', async ({ server, openApp }) => {
  const { people } = await createSchool(server, { timezone: 'Europe/London' });
  const page = await openApp(people.chief);
  await openSettings(page, 'Organisation settings');
  await captureWithText(page, 'counts as a fever', 'organisation');

  await openRow(page, 'Timezone');
  await captureWithText(page, 'Abidjan', 'timezones');
  await page.getByRole('radio', { name: 'London' }).click();
  await getButton(page, 'Back').click();

  await openRow(page, 'Delete my account');
  await submitForm(page, { Password: people.chief.password }, 'Delete account for good');
  await captureWithText(page, 'last chief administrator', 'last-chief');

  await openRow(page, 'Delete organisation');
  await captureWithText(page, 'To confirm', 'delete-organisation');
});
