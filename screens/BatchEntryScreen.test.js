import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { expectClearOfKeyboard, expectWithinSafeArea, mockSafeArea } from '../test/phoneLayout';
import { goBack } from '../test/recordForm';
import { renderApp, setUpTestServer } from '../test/renderApp';
import { createClassPeople } from '../test/rosterFactories';
import { describeStatus } from '../utils/rosterText';

// A roster row calls describeStatus once per render.
jest.mock('../utils/rosterText', () => {
  const rosterText = jest.requireActual('../utils/rosterText');
  return { ...rosterText, describeStatus: jest.fn(rosterText.describeStatus) };
});

const server = setUpTestServer();

const pressButton = async (name) => fireEvent.press(await screen.findByLabelText(name));

const pressKeys = (digits) => {
  const keys = [...digits].map((digit) => screen.getByLabelText(digit));
  // One act batches the presses, as if the screen had no time to render between them.
  return act(async () => keys.forEach((key) => fireEvent.press(key)));
};

const openClass = async (personCount) => {
  const { people, groups } = await server.createOrganisation({
    groups: { a: {} },
    people: createClassPeople(personCount),
  });
  const app = await renderApp(server, { person: people.admin });
  await screen.findByLabelText(`Not measured: ${personCount}`);
  const listStoredValues = async () => {
    const roster = await server.as(people.admin).get('/roster', { groupId: groups.a.id });
    return roster.people.map(({ maxValueC }) => maxValueC);
  };
  return { ...app, listStoredValues };
};

it('gives digits typed faster than the screen renders to the right people', async () => {
  const { listStoredValues } = await openClass(3);
  await pressButton('Start roll call');

  await pressKeys('365371358');

  await waitFor(async () => expect(await listStoredValues()).toEqual([36.5, 37.1, 35.8]));
});

it('keeps a value that the phone could not store, and saves it on retry', async () => {
  const { services, listStoredValues } = await openClass(2);
  await pressButton('Start roll call');
  const storeItem = services.storage.setItem.getMockImplementation();
  services.storage.setItem.mockImplementation((key, value) =>
    key.includes('outbox') ? Promise.reject(new Error('The disk is full')) : storeItem(key, value),
  );

  await pressKeys('365');
  expect(await screen.findByText('Not saved: Pupil 000 36.5 °C')).toBeOnTheScreen();
  services.storage.setItem.mockImplementation(storeItem);
  fireEvent.press(screen.getByText('Retry'));

  await waitFor(async () => expect(await listStoredValues()).toEqual([36.5, null]));
});

it('asks before going back drops an unconfirmed fever, then shows the summary', async () => {
  const { device } = await openClass(3);
  await pressButton('Start roll call');
  await pressKeys('365382');

  await goBack(device);
  expect(await screen.findByText('Discard this reading for Pupil 001?')).toBeOnTheScreen();
  await pressButton('Discard');

  expect(await screen.findByText('1 measured · 2 left')).toBeOnTheScreen();
});

it('does not make a person unmeasured again when an older poll returns', async () => {
  const { services, device, listStoredValues } = await openClass(2);
  const sendRequest = services.httpAdapter.getMockImplementation();
  const heldResponses = [];
  services.httpAdapter.mockImplementation(async (config) => {
    const response = await sendRequest(config);
    if (config.url === '/roster') await new Promise((resolve) => heldResponses.push(resolve));
    return response;
  });
  await pressButton('Start roll call');
  await waitFor(() => expect(heldResponses).toHaveLength(1));
  await pressKeys('365');
  await waitFor(async () => expect(await listStoredValues()).toEqual([36.5, null]));
  await goBack(device);
  await waitFor(() => expect(screen.queryByText(/not sent yet/)).toBeNull());

  await act(async () => heldResponses[0]());
  await pressButton('Done');

  expect(await screen.findByLabelText('Not measured: 1')).toBeOnTheScreen();
});

it('renders no row of a 500-person roster on a key press, the saving one included', async () => {
  const { device } = await openClass(500);
  await device.setOnline(false);
  await pressButton('Start roll call');
  await screen.findByText('1 of 500');
  expect(describeStatus).toHaveBeenCalled();
  describeStatus.mockClear();

  for (const digit of '365') await pressKeys(digit);

  expect(await screen.findByText('Pupil 000 · 36.5 °C')).toBeOnTheScreen();
  expect(describeStatus).not.toHaveBeenCalled();
});

it('keeps the person and their digits when the administrator loses another group', async () => {
  const { people, groups } = await server.createOrganisation({
    groups: { a: { name: 'Class A' }, b: { name: 'Class B' } },
    people: createClassPeople(2),
  });
  const setOtherGroupAdmins = (adminIds) =>
    server.as(people.chief).patch(`/groups/${groups.b.id}`, { adminIds });
  await setOtherGroupAdmins([people.admin.id]);
  const { services, device } = await renderApp(server, { person: people.admin });
  await pressButton('Start roll call');
  await pressButton('Skip');
  await pressKeys('36');

  await setOtherGroupAdmins([]);
  await device.setAppState('active');
  await waitFor(() =>
    expect(services.storage.items.get('persist:session')).not.toContain(groups.b.id),
  );
  await screen.findByLabelText('Keypad');
  await pressKeys('5');

  expect(await screen.findByText('Pupil 001 · 36.5 °C')).toBeOnTheScreen();
});

it('announces the saved value together with the next name', async () => {
  await openClass(2);
  await pressButton('Start roll call');

  await pressKeys('365');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Pupil 000 · 36.5 °C. Pupil 001',
    ),
  );
});

it('keeps the title and actions within the safe area', async () => {
  mockSafeArea();
  await openClass(2);

  await pressButton('Start roll call');

  expectWithinSafeArea({
    topElement: await screen.findByText(/^Roll call/),
    bottomElement: screen.getByLabelText('Skip'),
  });
});

it('keeps Finish above the keyboard of the name search', async () => {
  await openClass(2);
  await pressButton('Start roll call');

  await pressButton('Pick a name');

  await expectClearOfKeyboard(await screen.findByLabelText('Finish'));
});
