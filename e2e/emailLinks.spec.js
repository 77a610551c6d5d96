import { getAppLink } from '../test/testServer';
import {
  createSchool,
  expectHome,
  getLatestMail,
  NEW_PASSWORD,
  sendInvitation,
  sendPasswordReset,
  submitForm,
} from './support/accounts';
import { openLink } from './support/device';
import { expect } from './support/fixtures';
import { getLinkUrl, test } from './support/laptop';
import { getButton, getField, getHeading } from './support/locators';

const HOUR_MS = 60 * 60 * 1000;

const getInstantAfter = (server, durationMs) => new Date(server.getNow().getTime() + durationMs);

test.describe('invitation', () => {
  test('asks before replacing the signed-in person', async ({ server, openApp }) => {
    const { people } = await createSchool(server);
    const { mail } = await sendInvitation(server);
    const page = await openApp(people.mei);
    await expectHome(page, 'Mei Lin');

    await openLink(page, getAppLink(mail));
    await submitForm(page, { Password: NEW_PASSWORD }, 'Join');
    await expect(page.getByRole('alertdialog')).toContainText('Mei Lin is signed in');
    await getButton(page, 'Sign out').click();

    await expectHome(page, 'Tom Okafor');
  });

  test('can be accepted on a laptop', async ({ server, openOnLaptop }) => {
    const { email, mail } = await sendInvitation(server);
    const laptopPage = await openOnLaptop(mail.link);

    await submitForm(laptopPage, { 'Your name': 'Thomas', Password: NEW_PASSWORD }, 'Join');

    await expect(getHeading(laptopPage, 'You’ve joined Hillside Academy')).toBeVisible();
    const { person } = await server.as({ email, password: NEW_PASSWORD }).get('/me');
    expect(person).toMatchObject({ name: 'Thomas', groupName: 'Class 7B', status: 'active' });
  });

  test('leads to Login once it has expired', async ({ server, openApp, setClock }) => {
    const { mail } = await sendInvitation(server);
    await setClock(getInstantAfter(server, 8 * 24 * HOUR_MS));
    const page = await openApp(null, { link: getAppLink(mail) });

    await expect(getHeading(page, 'This invitation has expired')).toBeVisible();
    await getButton(page, 'Go to sign in').click();

    await expect(getHeading(page, 'Welcome back')).toBeVisible();
  });
});

test.describe('password reset', () => {
  test('goes from Forgot password to Home', async ({ server, openApp }) => {
    const { people } = await createSchool(server);
    const page = await openApp();
    await submitForm(page, { Email: people.mei.email }, 'Forgot password');
    await getButton(page, 'Send reset link').click();
    await expect(getHeading(page, 'Check your email')).toBeVisible();

    await openLink(page, getAppLink(await getLatestMail(server, people.mei.email)));
    await submitForm(page, { 'New password': NEW_PASSWORD }, 'Save and sign in');

    await expectHome(page, 'Mei Lin');
    await expect(server.signIn(people.mei)).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  test('can be done on a laptop', async ({ server, openApp, openOnLaptop }) => {
    const { people } = await createSchool(server);
    const laptopPage = await openOnLaptop((await sendPasswordReset(server, people.mei)).link);

    await submitForm(laptopPage, { 'New password': NEW_PASSWORD }, 'Save password');

    const page = await openApp(null, { link: await getLinkUrl(laptopPage, 'Open Thermoroll') });
    await expect(getField(page, 'Email')).toHaveValue(people.mei.email);
    await submitForm(page, { Password: NEW_PASSWORD }, 'Sign in');
    await expectHome(page, 'Mei Lin');
  });

  test('offers a new link when it expires with the form open', async ({
    server,
    openApp,
    setClock,
  }) => {
    const { people } = await createSchool(server);
    const link = getAppLink(await sendPasswordReset(server, people.mei));
    const page = await openApp(null, { link });
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await setClock(getInstantAfter(server, 2 * HOUR_MS));

    await getButton(page, 'Save and sign in').click();
    await getButton(page, 'Request a new link').click();

    await expect(getField(page, 'Email')).toHaveValue(people.mei.email);
  });
});

test('declining a link for another account keeps the session', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.mei, { link: 'thermoroll://login?email=tom%40example.org' });

  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expectHome(page, 'Mei Lin');
});
