import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { expectClearOfKeyboard, expectWithinSafeArea, mockSafeArea } from '../test/phoneLayout';
import { goBack, pressButton, pressDigits } from '../test/recordForm';
import { renderApp, setUpTestServer } from '../test/renderApp';

const server = setUpTestServer();

const openRecordForm = async () => {
  mockSafeArea();
  const { people } = await server.createOrganisation({ people: { mei: {} } });
  const app = await renderApp(server, { person: people.mei });
  await pressButton('Record temperature');
  await screen.findByLabelText('Keypad');
  return app;
};

const emitKeyState = (key, oldState, state) =>
  act(async () => {
    const { handlerTag } = getByGestureTestId(`key-${key}`);
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state });
  });
const touchKey = (key) => emitKeyState(key, State.UNDETERMINED, State.BEGAN);
const releaseKey = (key) => emitKeyState(key, State.ACTIVE, State.END);

it('registers overlapping key touches in the order in which they began', async () => {
  await openRecordForm();

  await touchKey('3');
  await touchKey('6');
  await releaseKey('6');
  await touchKey('5');
  await releaseKey('3');
  await releaseKey('5');

  expect(screen.getByLabelText('Temperature: 36.5 °C')).toBeOnTheScreen();
});

it('registers a key that a screen reader activates', async () => {
  await openRecordForm();
  const eventName = Platform.OS === 'ios' ? 'accessibilityTap' : 'click';

  fireEvent(screen.getByLabelText('3'), eventName, { nativeEvent: {} });

  expect(screen.getByLabelText('Temperature: 3 °C')).toBeOnTheScreen();
});

it('keeps the title and Save within the safe area', async () => {
  await openRecordForm();

  expectWithinSafeArea({
    topElement: screen.getByRole('heading', { name: 'Record temperature' }),
    bottomElement: screen.getByLabelText('Save'),
  });
});

it('keeps the note sheet’s button above the keyboard', async () => {
  await openRecordForm();

  await pressButton('Note');

  await expectClearOfKeyboard(await screen.findByLabelText('Done'));
});

it('closes only the open sheet on back, and keeps its text', async () => {
  const { device } = await openRecordForm();
  await pressButton('Note');
  fireEvent.changeText(await screen.findByPlaceholderText(/^Medicine/), 'After a run');

  await goBack(device);

  expect(await screen.findByLabelText('Note: After a run')).toBeOnTheScreen();
  expect(screen.queryByText('Discard this reading?')).toBeNull();
});

it('asks before back discards a typed value', async () => {
  const { device } = await openRecordForm();
  await pressDigits('365');

  await goBack(device);
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Keypad')).toBeNull());
  expect(await screen.findByText('Not measured yet')).toBeOnTheScreen();
});
