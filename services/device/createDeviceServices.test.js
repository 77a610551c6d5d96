import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';

import { createTestServices } from '../../test/createTestServices';
import AndroidDateTimePicker from './AndroidDateTimePicker';
import { createDeviceServices } from './createDeviceServices';
import IosDateTimePicker from './IosDateTimePicker';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', extra: { apiUrl: 'https://api.example.org' } },
}));
jest.mock('expo-haptics');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store');

const services = createDeviceServices();

const listFunctionNames = (object, prefix = '') =>
  Object.entries(object).flatMap(([name, value]) => {
    if (typeof value === 'object') return listFunctionNames(value, `${name}.`);
    return typeof value === 'function' ? [prefix + name] : [];
  });

it('has the same functions as the Jest stand-ins', () => {
  const { httpAdapter, ...standIns } = createTestServices().services;
  expect(listFunctionNames(services).sort()).toEqual(listFunctionNames(standIns).sort());
});

it('reads the API URL and the version from the app config', () => {
  expect(services).toMatchObject({ apiUrl: 'https://api.example.org', appVersion: '1.2.3' });
});

it("uses the platform's date and time picker", () => {
  const pickers = { android: AndroidDateTimePicker, ios: IosDateTimePicker };
  expect(services.DateTimePicker).toBe(pickers[Platform.OS]);
});

it('keeps secure items on this device', async () => {
  await services.secureStorage.setItem('refreshToken', 'secret');
  expect(SecureStore.setItemAsync.mock.lastCall).toStrictEqual([
    'refreshToken',
    'secret',
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
});

it('passes the URL of an opened link to the listener', () => {
  const listener = jest.fn();
  services.links.subscribe(listener);
  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;
  handleUrlEvent({ url: 'thermoroll://invitation?token=abc' });
  expect(listener).toHaveBeenCalledWith('thermoroll://invitation?token=abc');
});

it('ignores a haptics failure', async () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('No vibrator'));
  await expect(services.haptics.playKeyPress()).resolves.toBeUndefined();
});
