import NetInfo from '@react-native-community/netinfo';
import {createNetInfoConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("probes the API's health route", () => {
  createNetInfoConnectivity('https://api.example.com');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.example.com/health');
});

it.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'reports isConnected %s and isInternetReachable %s as %s',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createNetInfoConnectivity('https://api.example.com').subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable});

    expect(listener).toHaveBeenLastCalledWith(expected);
  },
);
