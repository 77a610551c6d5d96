import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressDigits, recordTemperature } from '../test/recordForm';
import { renderApp, setUpTestServer } from '../test/renderApp';

const server = setUpTestServer();

const renderHome = async ({ scenario, ...options } = {}) => {
  const { people } = await server.createOrganisation({ people: { mei: {} }, ...scenario });
  const app = await renderApp(server, { person: people.mei, ...options });
  await screen.findByText('Not measured yet');

  const waitForReadings = () =>
    waitFor(async () => {
      const { items } = await server.as(people.mei).get('/readings');
      expect(items).not.toEqual([]);
      return items;
    });
  return { ...app, waitForReadings };
};

it('saves two digits as a whole degree, once when Save is pressed twice', async () => {
  const { services, waitForReadings } = await renderHome();
  await pressButton('Record temperature');
  await pressDigits('37');

  const saveButton = screen.getByLabelText('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await waitForReadings()).toMatchObject([{ valueC: 37 }]);
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('starts the next reading empty, with the last method', async () => {
  await renderHome();
  await pressButton('Record temperature');
  fireEvent.press(await screen.findByLabelText('Ear'));
  await pressDigits('365');
  await pressButton('Save');

  await pressButton('Record temperature');

  expect(await screen.findByLabelText('Temperature: empty')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Ear' })).toBeChecked();
});

it('asks before discarding symptoms without a value', async () => {
  await renderHome();
  await pressButton('Record temperature');
  await pressButton('Symptoms');
  fireEvent.press(await screen.findByLabelText('Cough'));
  await pressButton('Done');

  fireEvent.press((await screen.findAllByLabelText('Close'))[0]);

  expect(await screen.findByText('Discard this reading?')).toBeOnTheScreen();
});

it('keeps the form and says so when the storage write fails', async () => {
  const { services } = await renderHome();
  // redux-persist logs the failure.
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  services.storage.setItem.mockRejectedValue(new Error('Disk full'));

  await recordTemperature('365');

  expect(await screen.findByText(/this phone could not store it/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Temperature: 36.5 °C')).toBeOnTheScreen();
  errorLog.mockRestore();
});

it('replaces an edited value with the first digit typed', async () => {
  await renderHome();
  await recordTemperature('365');
  await pressButton('Latest reading: 36.5 °C');
  await pressButton(/^Edit/);

  await pressDigits('371');

  expect(screen.getByLabelText('Temperature: 37.1 °C')).toBeOnTheScreen();
});

it('keeps a note that is too long open for correction', async () => {
  await renderHome();
  await pressButton('Record temperature');
  await pressButton('Note');
  fireEvent.changeText(await screen.findByPlaceholderText(/^Medicine/), '🤒'.repeat(201));

  await pressButton('Done');

  expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
});

it('refuses a time in the future', async () => {
  await renderHome();
  await pressButton('Record temperature');
  await pressButton(/^Time measured/);
  await pressButton(/^Time: /);
  fireEvent.changeText(await screen.findByTestId('date-time-picker'), '09:00');

  await pressButton('Done');

  expect(await screen.findByText('The time can’t be in the future.')).toBeOnTheScreen();
});

it.each([
  ['90 seconds', 90_000],
  ['2 hours', 7_200_000],
])('saves at the correct time when the phone’s clock is %s fast', async (_label, skewMs) => {
  const serverTimeMs = Date.now();
  jest.setSystemTime(serverTimeMs + skewMs);
  const { waitForReadings } = await renderHome();

  await recordTemperature('365');

  const [{ measuredAt, createdAt }] = await waitForReadings();
  expect(Math.abs(Date.parse(createdAt) - Date.parse(measuredAt))).toBeLessThan(30_000);
});

it('dates an offline reading in the organisation’s timezone', async () => {
  await server.setClock('2026-07-04T22:30:00Z');
  const scenario = { timezone: 'Europe/Rome' };
  const { device, waitForReadings } = await renderHome({ scenario, timezone: 'America/Denver' });
  await device.setOnline(false);

  await recordTemperature('365');

  expect(await screen.findByText(/^Measured today, 00:3\d/)).toBeOnTheScreen();
  await device.setOnline(true);
  expect(await waitForReadings()).toMatchObject([{ localDate: '2026-07-05' }]);
});

it('shows the new day when resumed the next morning', async () => {
  await server.setClock('2026-03-10T23:50:00Z');
  const { device, waitForReadings } = await renderHome();
  await recordTemperature('365');
  await waitForReadings();

  await device.setAppState('background');
  await server.setClock('2026-03-11T07:00:00Z');
  await device.setAppState('active');

  expect(await screen.findByText('Not measured yet')).toBeOnTheScreen();
  expect(screen.getByText('Wednesday 11 March')).toBeOnTheScreen();
});
