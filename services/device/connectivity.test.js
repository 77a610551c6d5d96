import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const collectOnlineStates = (netInfoStates) => {
  const onlineStates = [];
  NetInfo.addEventListener.mockImplementation((listener) => netInfoStates.forEach(listener));
  createConnectivity('https://api.example.org').subscribe((state) => onlineStates.push(state));
  return onlineStates;
};

it('probes the API instead of a third party', () => {
  createConnectivity('https://api.example.org');
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.org/health' }),
  );
});

it('is online before the first probe returns', () => {
  expect(collectOnlineStates([{ isConnected: true, isInternetReachable: null }])).toEqual([true]);
});

it('is offline on a network that does not reach the API', () => {
  expect(collectOnlineStates([{ isConnected: true, isInternetReachable: false }])).toEqual([false]);
});

it('reports each change once', () => {
  const online = { isConnected: true, isInternetReachable: true };
  const offline = { isConnected: false, isInternetReachable: false };
  expect(collectOnlineStates([online, online, offline, online])).toEqual([true, false, true]);
});
