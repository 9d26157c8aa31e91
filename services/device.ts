import type { LiveValue, Stop } from './liveValue';

export type Device = {
  system: 'ios' | 'android';
  /** The phone's own language, such as `tr` or `de`. */
  languageCode: string;
  appVersion: string;
  /** Whether the app is in front and taking touches. A system dialog makes it false. */
  active: LiveValue<boolean>;
  /** The phone's text size: 1 is normal and 2 is 200%. */
  textScale: LiveValue<number>;
  keepAwake: () => Stop;
};

export function onForeground(device: Device, listener: () => void): Stop {
  return device.active.subscribe((active) => {
    if (active) listener();
  });
}
