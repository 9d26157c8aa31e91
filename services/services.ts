import type { SqlConnection } from '../database/database';
import type { Media } from '../utils/media/media';
import type { Audio } from './audio';
import type { Backend } from './backend';
import type { Clock } from './clock';
import type { CompassService } from './compass';
import type { Countdown } from './countdown';
import type { Device } from './device';
import type { ExactAlarms } from './exactAlarms';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { Network } from './network';
import type { NotificationService } from './notifications';
import type { Operator } from './operator';
import type { Recorder } from './recorder';

/** The outside world. An entry point hands the app the phone's own, or stand-ins. */
export type Services = {
  audio: Audio;
  backend: Backend;
  clock: Clock;
  compass: CompassService;
  connectDatabase: () => Promise<SqlConnection>;
  countdown: Countdown;
  device: Device;
  exactAlarms: ExactAlarms;
  haptics: Haptics;
  links: Links;
  location: LocationService;
  map: MapService;
  media: Media;
  network: Network;
  notifications: NotificationService;
  operator: Operator;
  recorder: Recorder;
};
