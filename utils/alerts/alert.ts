import type { Prayer } from '../../constants/prayers';
import type { Instant } from '../time/zone';
import type { AlertSound } from './sounds';

export type Alert = {
  /** One prayer of one day keeps its id, so a new plan replaces its alert and cannot double it. */
  id: string;
  at: Instant;
  title: string;
  body: string;
  sound: AlertSound;
  /** Notices and the test alert have none. */
  prayer?: Prayer;
};

/** What the phone remembers of an alert that it has not yet shown. */
export type PendingAlert = Pick<Alert, 'id' | 'at'>;

export const TEST_ALERT_ID = 'test';
