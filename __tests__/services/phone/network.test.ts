import NetInfo from '@react-native-community/netinfo';
import { createPhoneNetwork } from '../../../services/phone/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(jest.clearAllMocks);

test('the reachability probe is off before anything listens', () => {
  createPhoneNetwork();
  const { configure, addEventListener } = NetInfo;
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('when isConnected is %s, online is %s', (isConnected, online) => {
  const network = createPhoneNetwork();
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  expect(network.online.get()).toBe(online);
});
