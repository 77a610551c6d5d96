import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp, setUpTestServer } from '../test/renderApp';
import { getAppLink } from '../test/testServer';

const server = setUpTestServer();

const createMember = async () => {
  const { people } = await server.createOrganisation({ people: { mei: { name: 'Mei Lin' } } });
  return people.mei;
};

const createInvitationLink = async () => {
  const { people } = await server.createOrganisation({ name: 'Hillside Academy' });
  const email = `${randomUUID()}@example.org`;
  await server.as(people.chief).post('/invitations', { name: 'Tom', email, role: 'member' });
  return getAppLink((await server.getMail(email)).at(-1));
};

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

describe('a link that starts the app', () => {
  it('prefills the email on Login', async () => {
    await renderApp(server, { initialUrl: 'thermoroll://login?email=mei%40example.org' });

    expect(await screen.findByDisplayValue('mei@example.org')).toBeOnTheScreen();
  });

  it('opens an invitation', async () => {
    await renderApp(server, { initialUrl: await createInvitationLink() });

    expect(await screen.findByText('Join Hillside Academy')).toBeOnTheScreen();
  });

  it('opens a password reset once the stored session has been restored', async () => {
    const person = await createMember();
    await server.anonymous.post('/auth/forgot', { email: person.email });
    const initialUrl = getAppLink((await server.getMail(person.email)).at(-1));

    await renderApp(server, { person, initialUrl });

    expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
  });

  it('stays open when the stored session turns out to have ended', async () => {
    const { people } = await server.createOrganisation({ people: { mei: {} } });
    const { device, restartApp } = await renderApp(server, { person: people.mei });
    await screen.findByText('Hello, Mei');
    await server.as(people.chief).patch(`/people/${people.mei.id}`, { status: 'deactivated' });
    device.initialUrl = await createInvitationLink();

    restartApp();

    await screen.findByText(/Your sign-in has ended/, { includeHiddenElements: true });
    expect(await screen.findByText('Join Hillside Academy')).toBeOnTheScreen();
  });

  it('opens registration after the signed-in person agrees to sign out', async () => {
    await renderApp(server, { person: await createMember(), initialUrl: 'thermoroll://register' });

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Organisation name')).toBeOnTheScreen();
  });

  it('has Login behind it', async () => {
    const { device } = await renderApp(server, { initialUrl: 'thermoroll://forgot-password' });
    await screen.findByText('Forgot your password?');

    await (Platform.OS === 'android' ? device.pressAndroidBack() : pressButton('Back'));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
