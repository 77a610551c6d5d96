import {
  createEmail,
  createSchool,
  expectHome,
  getLatestMail,
  NEW_PASSWORD,
  openSettings,
  signIn,
  submitForm,
} from './support/accounts';
import { openLink, setOnline } from './support/device';
import { expect } from './support/fixtures';
import { getLinkUrl, test } from './support/laptop';
import { getButton, getField, getHeading } from './support/locators';

const REGISTRATION_LINK = 'thermoroll://register';

const submitRegistration = (page, email, values = { 'Organisation name': 'Acme Ltd' }) =>
  submitForm(
    page,
    { ...values, 'Your name': 'Ana Costa', Email: email, Password: NEW_PASSWORD },
    'Send request',
  );

test('an applicant registers, confirms by email and sees zero counts', async ({
  server,
  openApp,
  openOnLaptop,
}) => {
  const email = createEmail('ana');
  const page = await openApp(null, { timezoneId: 'Europe/Rome' });
  await getButton(page, 'Request registration').click();
  await page.getByRole('radio', { name: 'Company' }).click();
  await submitRegistration(page, email);
  await expect(getHeading(page, 'Check your email')).toBeVisible();

  const verificationPage = await openOnLaptop((await getLatestMail(server, email)).link);
  await openLink(page, await getLinkUrl(verificationPage, 'Open Thermoroll'));
  await expect(getField(page, 'Email')).toHaveValue(email);
  await submitForm(page, { Password: NEW_PASSWORD }, 'Sign in');

  for (const name of ['Measured: 0', 'Not measured: 0', 'Fever: 0']) {
    await expect(getButton(page, name)).toBeVisible();
  }
  const { organisation } = await server.as({ email, password: NEW_PASSWORD }).get('/me');
  expect(organisation).toMatchObject({
    name: 'Acme Ltd',
    type: 'company',
    timezone: 'Europe/Rome',
  });
});

test('“Just me” gives the member tabs, with People & groups in Settings', async ({
  server,
  openApp,
  openOnLaptop,
}) => {
  const email = createEmail('ana');
  const page = await openApp(null, { link: REGISTRATION_LINK });
  await page.getByRole('radio', { name: 'Just me' }).click();
  await submitRegistration(page, email, {});
  await getButton(page, 'Back to sign in').click();
  await openOnLaptop((await getLatestMail(server, email)).link);

  await submitForm(page, { Password: NEW_PASSWORD }, 'Sign in');

  await expectHome(page, 'Ana Costa');
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
  await openSettings(page, 'People & groups');
  await expect(getHeading(page, 'People & groups')).toBeVisible();
});

test('resending voids the first link', async ({ server, openApp, openOnLaptop }) => {
  const email = createEmail('ana');
  const page = await openApp(null, { link: REGISTRATION_LINK });
  await submitRegistration(page, email);
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  const firstMail = await getLatestMail(server, email);

  await getButton(page, 'Resend email').click();
  await expect(page.getByText('Sent again.')).toBeVisible();

  const secondMail = await getLatestMail(server, email);
  const firstPage = await openOnLaptop(firstMail.link);
  expect(await getLinkUrl(firstPage, 'Request a new link')).toBe(REGISTRATION_LINK);
  await expect(getHeading(await openOnLaptop(secondMail.link), 'Email confirmed')).toBeVisible();
});

test('an email that has an account is refused', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(null, { link: REGISTRATION_LINK });

  await submitRegistration(page, people.mei.email);

  await expect(page.getByText('Account already exists')).toBeVisible();
});

test('signing in offline asks for a connection and keeps the input', async ({
  server,
  openApp,
}) => {
  const { people } = await createSchool(server);
  const page = await openApp();
  await setOnline(page, false);

  await signIn(page, { ...people.mei, email: ` ${people.mei.email.toUpperCase()} ` });
  await expect(page.getByText('Signing in needs a connection')).toBeVisible();

  await setOnline(page, true);
  await getButton(page, 'Sign in').click();
  await expectHome(page, 'Mei Lin');
});
