import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../test/recordForm';
import { renderApp, setUpTestServer } from '../test/renderApp';

const server = setUpTestServer();

const REJECTION = { status: 422, headers: {}, data: { code: 'validation_failed' } };

/** Renders the app as `personKey`, and has the first write to a URL matching `urlPattern` rejected. */
const renderWithRejection = async (personKey, urlPattern) => {
  const { people, groups } = await server.createOrganisation({
    groups: { a: {} },
    people: { admin: { role: 'groupAdmin', group: 'a' }, ben: { group: 'a' } },
  });
  const { services } = await renderApp(server, { person: people[personKey] });
  const sendRequest = services.httpAdapter.getMockImplementation();
  services.httpAdapter.mockImplementation(async (config) => {
    if (config.method === 'get' || !urlPattern.test(config.url)) return sendRequest(config);
    services.httpAdapter.mockImplementation(sendRequest);
    return REJECTION;
  });
  return { client: server.as(people[personKey]), groupId: groups.a.id };
};

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const editRejectedEntry = async (title) => {
  fireEvent.press(await screen.findByText('Review'));
  await pressButton(`Edit ${title}`);
};

const waitForEmptyOutbox = () => screen.findByText('Nothing left to send');

it('sends a rejected itinerary once it has been edited', async () => {
  const { client } = await renderWithRejection('ben', /^\/itineraries/);
  fireEvent.press(await screen.findByLabelText('Itineraries'));
  await screen.findByText('No itineraries yet');
  await pressButton('Add itinerary');
  await typeText('Place', 'Lisbon');
  await pressButton('Save');

  await editRejectedEntry('Lisbon');
  await typeText('Place', 'Porto');
  await pressButton('Save');

  await waitForEmptyOutbox();
  expect((await client.get('/itineraries')).items).toMatchObject([{ place: 'Porto' }]);
});

it('sends a rejected draft once it has been edited', async () => {
  const { client } = await renderWithRejection('chief', /^\/announcements/);
  await pressButton('Announce');
  await typeText('Title', 'Trip');
  await pressButton('Save as draft');

  await editRejectedEntry('Trip');
  await typeText('Title', 'Museum trip');
  await pressButton('Save as draft');

  await waitForEmptyOutbox();
  const { items } = await client.get('/announcements', { status: 'draft' });
  expect(items).toMatchObject([{ title: 'Museum trip' }]);
});

it('sends a rejected absence once it has been edited', async () => {
  const { client, groupId } = await renderWithRejection('admin', /\/absence$/);
  await pressButton('Start roll call');
  await pressButton('Away');
  await pressButton('Mark as away');
  await pressButton('Done');

  await editRejectedEntry('Ben is away');
  await pressButton('3 days');
  await pressButton('Save changes');

  await waitForEmptyOutbox();
  const { people } = await client.get('/roster', { groupId });
  expect(people).toMatchObject([{ absence: { endDate: '2026-03-12' } }]);
});
