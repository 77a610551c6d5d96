import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { goBack, pressButton, pressDigits, recordTemperature } from '../../test/recordForm';
import { renderApp, setUpTestServer } from '../../test/renderApp';
import { MAX_REMINDER_COUNT } from '../../utils/reminders';

const server = setUpTestServer();

const renderMember = async ({ reminderTime = '08:00', ...options } = {}) => {
  const { people } = await server.createOrganisation({ people: { mei: { reminderTime } } });
  return renderApp(server, { person: people.mei, ...options });
};

// Rounded to the minute, because the schedule includes the measured clock offset.
const waitForFirstReminder = (device, expectedInstant) =>
  waitFor(() =>
    expect(Math.round(device.reminders[0]?.date / 60_000)).toBe(
      Date.parse(expectedInstant) / 60_000,
    ),
  );

it('asks for permission on a new phone, then schedules the account’s reminder', async () => {
  const { device } = await renderMember({ notificationPermission: 'undetermined' });

  await waitForFirstReminder(device, '2026-03-10T08:00Z');
});

it('skips the 08:00 reminder after a reading at 07:30, offline too', async () => {
  await server.setClock('2026-03-10T07:30:00Z');
  const { device } = await renderMember();
  await waitForFirstReminder(device, '2026-03-10T08:00Z');
  await device.setOnline(false);

  await recordTemperature('365');

  await waitForFirstReminder(device, '2026-03-11T08:00Z');
});

it('tops the schedule up on a later day', async () => {
  const { device } = await renderMember();
  await waitForFirstReminder(device, '2026-03-10T08:00Z');

  await server.setClock('2026-03-20T07:00:00Z');
  await device.setAppState('active');

  await waitForFirstReminder(device, '2026-03-20T08:00Z');
  expect(device.reminders).toHaveLength(MAX_REMINDER_COUNT);
});

it('opens the record form when a reminder launches the app', async () => {
  await renderMember({ isLaunchedByReminder: true });

  expect(await screen.findByLabelText('Keypad')).toBeOnTheScreen();
});

it('opens the person’s own form above an open proxy form', async () => {
  const { people } = await server.createOrganisation({
    groups: { a: {} },
    people: { admin: { role: 'groupAdmin', group: 'a' }, ben: { group: 'a' } },
  });
  const { device } = await renderApp(server, { person: people.admin });
  await pressButton('Fill in for Ben');
  await pressDigits('381');

  await device.tapReminder();

  expect(await screen.findByLabelText('Temperature: empty')).toBeOnTheScreen();
});

it('hides a proxy form’s open sheet until the person’s own form is closed', async () => {
  const { people } = await server.createOrganisation({
    groups: { a: {} },
    people: { admin: { role: 'groupAdmin', group: 'a' }, ben: { group: 'a' } },
  });
  const { device } = await renderApp(server, { person: people.admin });
  await pressButton('Fill in for Ben');
  await pressButton('Symptoms');
  await screen.findByLabelText('Cough');

  await device.tapReminder();

  await waitFor(() => expect(screen.queryByLabelText('Cough')).toBeNull());
  await goBack(device);
  expect(await screen.findByLabelText('Cough')).toBeOnTheScreen();
});

it('stays off, with a link to the phone’s settings, when permission is denied', async () => {
  const { services, device } = await renderMember({
    reminderTime: null,
    notificationPermission: 'denied',
  });
  await pressButton('Settings');

  fireEvent.press(await screen.findByLabelText('Daily reminder'));
  await pressButton('Open settings');

  expect(services.links.openAppSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Daily reminder')).not.toBeChecked();
  expect(device.reminders).toEqual([]);
});

it('schedules the reminder once permission is granted in the phone’s settings', async () => {
  const { device } = await renderMember({ notificationPermission: 'denied' });
  await screen.findByText('Not measured yet');

  device.notificationPermission = 'granted';
  await device.setAppState('active');

  await waitForFirstReminder(device, '2026-03-10T08:00Z');
});

it('cancels the reminder at sign-out', async () => {
  const { device } = await renderMember();
  await waitForFirstReminder(device, '2026-03-10T08:00Z');
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await pressButton('Sign out');

  await screen.findByText('Welcome back');
  expect(device.reminders).toEqual([]);
});

it('cancels the reminder when the sign-in ends on the server', async () => {
  const { people } = await server.createOrganisation({
    people: { mei: { reminderTime: '08:00' } },
  });
  const { device } = await renderApp(server, { person: people.mei });
  await waitForFirstReminder(device, '2026-03-10T08:00Z');

  await server.as(people.chief).patch(`/people/${people.mei.id}`, { status: 'deactivated' });
  await device.setAppState('active');

  await screen.findByText('Welcome back');
  expect(device.reminders).toEqual([]);
});
