import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

describe('when a component throws on mount', () => {
  const mountError = new Error('Mount failed');
  let services;

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    ({ services } = await renderApp(server, {
      configureServices: (testServices) => {
        testServices.links.subscribe = () => {
          throw mountError;
        };
      },
    }));
    await screen.findByText('Something went wrong');
  });

  afterEach(() => jest.mocked(console).error.mockRestore());

  it('reports the error', () => {
    expect(services.crashReporter.captureError).toHaveBeenCalledWith(mountError);
  });

  it('restarts the app from the Restart button', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

    expect(services.restartApp).toHaveBeenCalledTimes(1);
  });
});
