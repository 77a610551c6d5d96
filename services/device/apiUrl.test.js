import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const configureBuild = ({ isDevelopment, apiUrl }) => {
  jest.replaceProperty(global, '__DEV__', isDevelopment);
  Constants.expoConfig = { hostUri: '192.168.1.20:8081', extra: { apiUrl } };
};

afterEach(() => jest.restoreAllMocks());

it('uses the machine that serves the bundle in a development build', () => {
  configureBuild({ isDevelopment: true });
  expect(getApiUrl()).toBe('http://192.168.1.20:3000');
});

it.each([true, false])('uses the configured URL when __DEV__ is %s', (isDevelopment) => {
  configureBuild({ isDevelopment, apiUrl: 'https://api.example.org' });
  expect(getApiUrl()).toBe('https://api.example.org');
});

it.each([undefined, 'http://api.example.org'])('refuses %s in a release build', (apiUrl) => {
  configureBuild({ isDevelopment: false, apiUrl });
  expect(getApiUrl).toThrow('API_URL must be an https URL');
});
