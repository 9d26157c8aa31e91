import type { SqlConnection } from '../database/database';
import type { AccessServices } from '../wiring/access/services';
import type { AlertsServices } from '../wiring/alerts/services';
import type { BuildServices } from '../wiring/build/services';
import type { GuideServices } from '../wiring/guide/services';
import type { HotelServices } from '../wiring/hotel/services';
import type { OnlineServices } from '../wiring/online/services';
import type { QiblaServices } from '../wiring/qibla/services';
import type { QuranServices } from '../wiring/quran/services';
import type { Clock } from './clock';
import type { Device } from './device';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { LocationService } from './location';
import type { Network } from './network';

/** The outside world. An entry point hands the app the phone's own, or stand-ins. */
export type Services = {
  connectDatabase: () => Promise<SqlConnection>;
  clock: Clock;
  device: Device;
  haptics: Haptics;
  links: Links;
  location: LocationService;
  network: Network;
} & AccessServices &
  AlertsServices &
  BuildServices &
  GuideServices &
  HotelServices &
  OnlineServices &
  QiblaServices &
  QuranServices;
