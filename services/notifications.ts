import type { Language } from '../constants/languages';
import type { Alert, PendingAlert } from '../utils/alerts/alert';
import type { Muting } from '../utils/alerts/faults';
import type { AlertSound } from '../utils/alerts/sounds';
import type { Instant } from '../utils/time/zone';
import type { Stop } from './liveValue';
import type { Permission } from './permission';

export type TappedAlert = PendingAlert & { soundId: string };

export type NotificationService = {
  /** Android never says `unasked`: until it has been asked, it says `denied`. */
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Comes before any alert with one of these sounds. */
  prepareSounds: (sounds: AlertSound[], language: Language) => Promise<void>;
  /** What would keep one of these sounds from being heard, as far as the system tells. */
  muting: (sounds: AlertSound[]) => Promise<Muting | null>;
  /** On Android it includes alarms that the system has dropped. */
  pending: () => Promise<PendingAlert[]>;
  /** Replaces the pending alert of the same id. */
  schedule: (alert: Alert) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Takes shown alerts that were due before this instant off the screen. */
  dismissBefore: (instant: Instant) => Promise<void>;
  /** Starts with the tap that launched the app, if one did. A tap can be reported more than once. */
  onTap: (listener: (alert: TappedAlert) => void) => Stop;
  /** Android's page for volumes and Do Not Disturb. */
  openSoundSettings: () => Promise<void>;
};
