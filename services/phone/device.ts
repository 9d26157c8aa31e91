import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { nanoid } from 'nanoid/non-secure';
import { AppState, Dimensions, Platform } from 'react-native';
import type { Device } from '../device';

export function createPhoneDevice(): Device {
  return {
    system: Platform.OS === 'ios' ? 'ios' : 'android',
    languageCode: getLocales()[0].languageCode ?? '',
    appVersion: Constants.expoConfig?.version ?? '',
    active: {
      get: () => AppState.currentState === 'active',
      subscribe(onChange) {
        const listener = AppState.addEventListener('change', (state) =>
          onChange(state === 'active'),
        );
        return () => listener.remove();
      },
    },
    textScale: {
      get: () => Dimensions.get('window').fontScale,
      subscribe(onChange) {
        const listener = Dimensions.addEventListener('change', ({ window }) =>
          onChange(window.fontScale),
        );
        return () => listener.remove();
      },
    },
    keepAwake() {
      const holder = nanoid();
      void activateKeepAwakeAsync(holder);
      return () => void deactivateKeepAwake(holder);
    },
  };
}
