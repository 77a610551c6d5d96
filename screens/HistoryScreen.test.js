import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, setUpTestServer } from '../test/renderApp';

const server = setUpTestServer();

test('a touch on the native chart shows the value of the nearest measured day', async () => {
  const { people } = await server.createOrganisation({
    people: { mei: {} },
    readings: [
      { person: 'mei', valueC: 36.4 },
      { person: 'mei', valueC: 38.2, measuredAt: '2026-02-12T07:00:00Z' },
    ],
  });
  await renderApp(server, { person: people.mei });
  fireEvent.press(await screen.findByRole('tab', { name: 'History' }));
  const chart = await screen.findByRole('img', { name: /measured on 2 of the last 30 days/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 80 } });

  expect(await screen.findByRole('img', { name: '12 Feb · 38.2 °C, fever' })).toBeOnTheScreen();
});
