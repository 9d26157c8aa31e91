import type { CountdownWeek } from '../utils/countdown/countdownWeek';

/** The countdown on the lock screen, which goes on with the app closed. */
export type Countdown = {
  /** False with Live Activities (iOS) or notifications (Android) turned off. */
  isAllowed: () => boolean;
  /** Replaces whatever is shown. */
  show: (week: CountdownWeek) => Promise<void>;
  hide: () => Promise<void>;
};
