import * as Location from 'expo-location';
import type { Fix } from '../../utils/geo/coordinates';
import type { LocationService } from '../location';
import { toPermission } from './permission';

/** A fix that states no accuracy is taken to be as rough as an "approximate" permission. */
const UNSTATED_ACCURACY_M = 3000;

function toFix({ coords }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? UNSTATED_ACCURACY_M,
  };
}

// With no mobile data only GPS gives a fix, and Android's lower accuracies leave GPS off.
// Its "improve accuracy" dialog is refused because it would open on every return to the app.
const OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

export const phoneLocation: LocationService = {
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  currentFix: async () => toFix(await Location.getCurrentPositionAsync(OPTIONS)),
  watchFixes(onFix) {
    const watch = Location.watchPositionAsync(
      { ...OPTIONS, timeInterval: 1000, distanceInterval: 2 },
      (position) => onFix(toFix(position)),
    ).catch(() => null);
    return () => void watch.then((subscription) => subscription?.remove());
  },
};
