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
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { openLink } from '../support/device';
import { test } from '../support/fixtures';
import { getButton, getHeading, getRow, getSkeleton } from '../support/locators';
import { delayRequests, failRequests } from '../support/network';

const getText = (page, text) => page.getByText(text).last();

test('login and registration', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, { email: createEmail('mei'), password: 'not the password' });
  await captureWhenVisible(getText(page, 'don’t match'), 'account-login');

  await getButton(page, 'Forgot password').click();
  await captureWhenVisible(getText(page, 'Forgot your password?'), 'account-forgot-password');
  await getButton(page, 'Back').click();

  await getButton(page, 'Request registration').click();
  await captureWhenVisible(getText(page, 'Who is it for?'), 'account-registration');

  await page.getByRole('radio', { name: 'Just me' }).click();
  await getButton(page, 'Send request').click();
  await captureWhenVisible(getText(page, 'Enter your name.'), 'account-registration-personal');

  const values = { 'Your name': 'Ana Costa', Email: createEmail('ana'), Password: NEW_PASSWORD };
  await submitForm(page, values, 'Send request');
  await captureWhenVisible(getText(page, 'Check your email'), 'account-check-email');
});

test('emailed links', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const { mail } = await sendInvitation(server);
  const page = await openApp(people.mei, { link: getAppLink(mail) });
  await captureWhenVisible(getText(page, 'Join Hillside Academy'), 'account-invitation');

  await submitForm(page, { Password: NEW_PASSWORD }, 'Join');
  await captureWhenVisible(getText(page, 'Sign out to continue?'), 'account-switch');
  await getButton(page, 'Cancel').click();

  await openLink(page, getAppLink(await sendPasswordReset(server, people.mei)));
  await captureWhenVisible(getText(page, 'Choose a new password'), 'account-reset-password');

  await openLink(page, 'thermoroll://invitation?token=unknown');
  await captureWhenVisible(
    getText(page, 'This invitation has expired'),
    'account-invitation-expired',
  );

  await openLink(page, 'thermoroll://password-reset?token=unknown');
  await captureWhenVisible(getText(page, 'This link has expired'), 'account-reset-expired');
});

test('settings', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.admin);
  await openSettings(page);
  await captureWhenVisible(getText(page, 'Fever alerts'), 'account-settings');

  await page.getByText('Delete my account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-settings-end');

  for (const [title, name] of [
    ['Profile', 'profile'],
    ['Change password', 'change-password'],
    ['About and privacy', 'about'],
    ['Delete my account', 'delete'],
  ]) {
    await getRow(page, title).click();
    await captureWhenVisible(getHeading(page, title), `account-${name}`);
    await getButton(page, 'Back').click();
  }

  await getRow(page, 'Sign out').click();
  await captureWhenVisible(page.getByRole('alertdialog'), 'account-sign-out');
});

test('organisation settings', async ({ server, openApp }) => {
  const { people } = await createSchool(server, { timezone: 'Europe/London' });
  const page = await openApp(people.chief);
  await openSettings(page, 'Organisation settings');
  await captureWhenVisible(getText(page, 'counts as a fever'), 'account-organisation');

  await getRow(page, 'Timezone').click();
  await captureWhenVisible(getText(page, 'Abidjan'), 'account-timezones');
  await page.getByRole('radio', { name: 'London' }).click();
  await getButton(page, 'Back').click();

  await getRow(page, 'Delete my account').click();
  await submitForm(page, { Password: people.chief.password }, 'Delete account for good');
  await captureWhenVisible(getText(page, 'last chief administrator'), 'account-last-chief');

  await getRow(page, 'Delete organisation').click();
  await captureWhenVisible(getText(page, 'To confirm'), 'account-delete-organisation');
});

test('a profile that does not load, and unreadable storage', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp();
  await failRequests(page, 'GET /me');
  const releaseProfile = await delayRequests(page, 'GET /me');
  await signIn(page, people.mei);
  await captureWhenVisible(getSkeleton(page), 'profile-loading');
  releaseProfile();
  await captureWhenVisible(getButton(page, 'Retry'), 'profile-error');

  await page.addInitScript(() => {
    Storage.prototype.getItem = new Proxy(Storage.prototype.getItem, {
      apply: (getItem, storage, [key]) => {
        if (key.startsWith('storage:')) throw new Error(`Simulated read failure for ${key}`);
        return getItem.call(storage, key);
      },
    });
    window.reportError = () => {};
  });
  await page.reload();
  await captureWhenVisible(getButton(page, 'Restart'), 'restart');
});
