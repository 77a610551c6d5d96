import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Jest has no layout engine, so these assertions read the styles that reserve the space.

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 336;

const getStyle = (element) => StyleSheet.flatten(element.props.style) ?? {};

const listAncestors = (element) =>
  element.parent ? [element.parent, ...listAncestors(element.parent)] : [];

const findKeyboardAvoidingView = (element) =>
  listAncestors(element).find(({ type }) => type === KeyboardAvoidingView);

const getBottomPadding = (element) =>
  listAncestors(element)
    .filter(({ type }) => type === 'View')
    .reduce((total, view) => total + (getStyle(view).paddingBottom ?? 0), 0);

/** Gives the rest of the test file the insets of a phone with a notch and a home bar. */
export const mockSafeArea = () => useSafeAreaInsets.mockReturnValue(INSETS);

/** Takes an element of a Screen's header and one of its footer. */
export const expectWithinSafeArea = ({ topElement, bottomElement }) => {
  const [, topSpacer] = findKeyboardAvoidingView(topElement).findAllByType('View');
  expect(getStyle(topSpacer).height).toBe(INSETS.top);
  expect(getBottomPadding(bottomElement)).toBeGreaterThanOrEqual(INSETS.bottom);
};

/** Opens the keyboard, and expects `element`, the lowest of its screen or sheet, to be above it. */
export const expectClearOfKeyboard = async (element) => {
  const [container] = findKeyboardAvoidingView(element).findAllByType('View');
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenY: WINDOW_FRAME.height - KEYBOARD_HEIGHT };

  await act(async () => {
    fireEvent(container, 'layout', { nativeEvent: { layout: WINDOW_FRAME }, persist: () => {} });
    DeviceEventEmitter.emit(eventName, { endCoordinates });
  });

  await waitFor(() => expect(getBottomPadding(element)).toBeGreaterThanOrEqual(KEYBOARD_HEIGHT));
};
