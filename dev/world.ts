import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LiveValue } from '../services/liveValue';
import type { Permission } from '../services/permission';
import type { Instant } from '../utils/time/zone';

/** The pretend phone and its surroundings. Every stand-in reads these, in the preview and in tests. */
export type Knobs = {
  lat: number;
  lon: number;
  accuracyM: number;
  /** False indoors, where the phone never gets a fix. */
  gps: boolean;
  zone: string;
  /** How far the phone's clock is ahead of the computer's. */
  clockShiftMs: number;

  location: Permission;
  notifications: Permission;
  microphone: Permission;
  /** What the pilgrim says when the system asks for a permission. */
  answer: Permission;
  exactAlarms: boolean;
  liveActivities: boolean;

  online: boolean;
  active: boolean;
  system: 'ios' | 'android';
  language: string;
  textScale: number;
  linksOpen: boolean;
  mapsKey: boolean;

  compass: boolean;
  /** Where the top of the phone points, in degrees from true north. */
  heading: number;
  tilt: number;
  /** The field of nearby metal, in microtesla. */
  interference: number;
  /** Whether someone is talking into the microphone. */
  speaking: boolean;
};

export const DEFAULT_KNOBS: Knobs = {
  lat: 41.01,
  lon: 28.98,
  accuracyM: 15,
  gps: true,
  zone: 'Europe/Istanbul',
  clockShiftMs: 0,
  location: 'unasked',
  notifications: 'unasked',
  microphone: 'unasked',
  answer: 'granted',
  exactAlarms: true,
  liveActivities: true,
  online: true,
  active: true,
  system: 'android',
  language: 'tr',
  textScale: 1,
  linksOpen: true,
  mapsKey: true,
  compass: true,
  heading: 124,
  tilt: 10,
  interference: 0,
  speaking: false,
};

export type World = StoreApi<Knobs>;

export function createWorld(knobs: Partial<Knobs> = {}): World {
  return createStore(() => ({ ...DEFAULT_KNOBS, ...knobs }));
}

/** The knob that makes the phone's clock show this instant and run on from it. */
export function clockAt(instant: Instant): Pick<Knobs, 'clockShiftMs'> {
  return { clockShiftMs: instant - Date.now() };
}

/** The pilgrim leaves the app, things change, and they come back. */
export function changeWhileAway(world: World, change: Partial<Knobs> = {}): void {
  world.setState({ active: false });
  world.setState(change);
  world.setState({ active: true });
}

export function liveKnob<Name extends keyof Knobs>(
  world: World,
  name: Name,
): LiveValue<Knobs[Name]> {
  return {
    get: () => world.getState()[name],
    subscribe: (onChange) =>
      world.subscribe((knobs, before) => {
        if (knobs[name] !== before[name]) onChange(knobs[name]);
      }),
  };
}
