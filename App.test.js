import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, setUpTestServer } from './test/renderApp';

const server = setUpTestServer();

it('opens on Login and hides the splash screen when nobody is signed in', async () => {
  const { services } = await renderApp(server);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(() => expect(services.splashScreen.hide).toHaveBeenCalled());
});

it('restores the signed-in person after a restart without a connection', async () => {
  const { people } = await server.createOrganisation({ people: { mei: {} } });
  const { device, services, restartApp } = await renderApp(server, { person: people.mei });
  await screen.findByRole('tab', { name: 'History' });
  await waitFor(() => expect([...services.storage.items.values()].join()).toContain(people.mei.id));

  await device.setOnline(false);
  restartApp();

  expect(await screen.findByRole('tab', { name: 'History' })).toBeOnTheScreen();
});
