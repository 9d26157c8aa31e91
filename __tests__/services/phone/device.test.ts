import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { createPhoneDevice } from '../../../services/phone/device';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'tr' }] }));

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('in the state "%s", active is %s', (state, active) => {
  const listener = jest.fn();
  createPhoneDevice().active.subscribe(listener);
  AppState.addEventListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenCalledWith(active);
});

test('one screen letting the display sleep does not release the hold of another', () => {
  const device = createPhoneDevice();
  device.keepAwake();
  const [firstHold] = activateKeepAwakeAsync.mock.lastCall;
  device.keepAwake()();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(firstHold);
});
