import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.test';
const OFFLINE = { type: 'none', isConnected: false, isInternetReachable: false };
const CELLULAR = { type: 'cellular', isConnected: true, isInternetReachable: true };
const UNREACHABLE = { ...CELLULAR, isInternetReachable: false };
const WIFI = { ...CELLULAR, type: 'wifi' };

function getConfiguration() {
  createNetwork(API_URL);
  return NetInfo.configure.mock.lastCall[0];
}

it("polls our server instead of NetInfo's default host", () => {
  expect(getConfiguration().reachabilityUrl).toBe(`${API_URL}/health`);
});

it.each([
  [200, true],
  [503, false],
])('reads status %i as reachable: %s', async (status, expected) => {
  expect(await getConfiguration().reachabilityTest({ status })).toBe(expected);
});

it.each([
  ['airplane mode ends', 1, OFFLINE, CELLULAR],
  ['a connection starts that NetInfo believes unreachable', 1, OFFLINE, UNREACHABLE],
  ['the internet becomes reachable', 1, UNREACHABLE, CELLULAR],
  ['Wi-Fi replaces mobile data', 1, CELLULAR, WIFI],
  ['the connection ends', 0, CELLULAR, OFFLINE],
  ['only the signal strength changes', 0, WIFI, { ...WIFI, details: { strength: 40 } }],
])('when %s, reports %i reconnections', (_change, expectedCount, firstState, secondState) => {
  const listener = jest.fn();
  createNetwork(API_URL).onReconnect(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(firstState);
  listener.mockClear();
  emitState(secondState);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
