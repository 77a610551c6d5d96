import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { POLLING_INTERVAL_MS } from '../hooks/useRefreshWhileVisible';
import { pressButton, pressDigits } from '../test/recordForm';
import { renderApp, setUpTestServer } from '../test/renderApp';

const server = setUpTestServer();

const createSchool = () =>
  server.createOrganisation({
    groups: { a: { name: 'Class 7B' } },
    people: { admin: { role: 'groupAdmin', group: 'a' }, ben: { group: 'a' } },
  });

const createProxyReading = (author, person) => {
  const now = server.getNow().toISOString();
  return server.as(author).post('/readings', {
    id: randomUUID(),
    valueC: 38.1,
    method: 'ear',
    symptoms: [],
    note: '',
    measuredAt: now,
    updatedAt: now,
    isProxy: true,
    personId: person.id,
  });
};

it.each(['ben', 'admin'])('shows %s a proxy reading entered while Home is open', async (key) => {
  const { people } = await createSchool();
  const setIntervalSpy = jest.spyOn(global, 'setInterval');
  await renderApp(server, { person: people[key] });
  await screen.findByText(/Not measured yet/);
  await createProxyReading(people.chief, people[key]);

  const polls = setIntervalSpy.mock.calls.filter(([, delayMs]) => delayMs === POLLING_INTERVAL_MS);
  setIntervalSpy.mockRestore();
  await act(async () => polls.forEach(([poll]) => poll()));

  expect(await screen.findByText('Fever: 37.5 °C or above')).toBeOnTheScreen();
});

it('warns a chief administrator when the phone is online but the server is unreachable', async () => {
  const { people } = await createSchool();
  const { services, device } = await renderApp(server, { person: people.chief });
  await screen.findByLabelText(/^Class 7B/);

  services.httpAdapter.mockRejectedValue(new Error('Timeout'));
  await device.setAppState('active');

  expect(await screen.findByText(/^Thermoroll can’t be reached/)).toBeOnTheScreen();
});

it('keeps a roster that a chief administrator opened available offline', async () => {
  const { people } = await createSchool();
  const { device } = await renderApp(server, { person: people.chief });
  await pressButton(/^Class 7B/);
  await screen.findByLabelText('Fill in for Ben');
  await pressButton('Back');
  // The new day invalidates every query, which deletes those without a subscriber.
  await server.setClock('2026-03-11T07:00:00Z');
  await waitFor(() =>
    expect(screen.queryByText('Ben', { includeHiddenElements: true })).toBeNull(),
  );
  await device.setOnline(false);
  await device.setAppState('active');

  await pressButton(/^Class 7B/);
  await pressButton('Start roll call');
  await pressDigits('365');

  expect(await screen.findByText('Ben · 36.5 °C')).toBeOnTheScreen();
});

it('erases a former administrator’s sent proxy readings from the phone', async () => {
  const { people } = await createSchool();
  const { services, device } = await renderApp(server, { person: people.admin });
  const getStoredOutbox = () => services.storage.items.get('persist:outbox');
  await pressButton('Fill in for Ben');
  await pressDigits('365');
  await pressButton('Save');
  await waitFor(() => expect(getStoredOutbox()).toContain('acknowledgedAtMs'));

  await server.as(people.chief).patch(`/people/${people.admin.id}`, { role: 'member' });
  await device.setAppState('active');

  await waitFor(() => expect(getStoredOutbox()).not.toContain(people.ben.id));
});
