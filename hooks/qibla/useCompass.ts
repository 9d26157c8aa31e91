import { useEffect, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { type CompassStore, createCompassStore } from '../../stores/compassStore';
import type { CompassStatus } from '../../utils/compass/status';
import { turnBetween } from '../../utils/geo/angles';
import type { Coordinates } from '../../utils/geo/coordinates';
import { useLocationAllowed } from '../place/useLocationAllowed';
import { useInSight } from '../useInSight';
import { useServices } from '../useServices';

/** Fills the frames between one sample and the next. */
const GLIDE = { duration: 60, easing: Easing.linear };
const LEAST_VISIBLE_DEGREES = 0.05;

export type Compass = {
  status: CompassStatus;
  /**
   * Degrees clockwise from true north, for animated styles. It runs on past 360 rather than jump
   * at north, and with no sensor it rests on north.
   */
  heading: SharedValue<number>;
  store: CompassStore;
};

/** The compass at a position, while the screen is in sight. Only a new status renders its caller. */
export function useCompass({ lat, lon }: Coordinates): Compass {
  const services = useServices();
  const inSight = useInSight();
  const locationAllowed = useLocationAllowed();
  const [store] = useState(() => createCompassStore(services));
  const heading = useSharedValue(0);

  useEffect(() => store.standAt({ lat, lon }), [store, lat, lon]);
  useEffect(() => (inSight ? store.watchSensors() : undefined), [store, inSight]);
  useEffect(
    () => (inSight && locationAllowed ? store.watchSystemError() : undefined),
    [store, inSight, locationAllowed],
  );

  useEffect(() => {
    let target = 0;
    return store.subscribe(({ status, reading }) => {
      const turn = turnBetween(target, reading?.heading ?? 0);
      if (status === 'waiting' || Math.abs(turn) < LEAST_VISIBLE_DEGREES) return;
      target += turn;
      heading.set(withTiming(target, GLIDE));
    });
  }, [store, heading]);

  return { status: useStore(store, ({ status }) => status), heading, store };
}
