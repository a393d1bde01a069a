import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('a missing address names its variable', () => {
  expect(() => createNetwork(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

test('a trailing slash is removed from the address', () => {
  expect(createNetwork('https://example.com/').apiUrl).toBe('https://example.com');
});

test("NetInfo's reachability probe is off", () => {
  createNetwork('https://example.com');
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('NetInfo state %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork('https://example.com').subscribe(listener);

  NetInfo.addEventListener.mock.calls[0][0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
