import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { SECOND_MS } from '../../constants/time';
import type { Vector } from '../../utils/compass/vector';
import type { CompassService } from '../compass';

const SAMPLE_INTERVAL_MS = 33;

const UNKNOWN_ERROR = 180;
/** The worst error that each of expo-location's four grades stands for on iOS. */
const ERROR_OF_GRADE = [UNKNOWN_ERROR, 50, 35, 20];

export const phoneCompass: CompassService = {
  async isPresent() {
    const sensors = [Magnetometer.isAvailableAsync(), Accelerometer.isAvailableAsync()];
    return (await Promise.all(sensors)).every(Boolean);
  },

  watchSamples(onSample) {
    let acceleration: Vector | null = null;
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(({ x, y, z }) => {
        acceleration = { x, y, z };
      }),
      Magnetometer.addListener(({ timestamp, ...field }) => {
        if (acceleration) onSample({ field, acceleration, atMs: timestamp * SECOND_MS });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  watchSystemError(onError) {
    // Android's grade has no meaning in degrees, and the accelerometer's status overwrites it.
    if (Platform.OS !== 'ios') return () => undefined;
    const watch = watchHeadingAsync(({ accuracy }) =>
      onError(ERROR_OF_GRADE[accuracy] ?? UNKNOWN_ERROR),
    ).catch(() => null);
    return () => void watch.then((subscription) => subscription?.remove());
  },
};
