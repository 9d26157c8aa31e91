import { onForeground } from '../../services/device';
import { type Stop, stopAll } from '../../services/liveValue';
import { countdownWeek } from '../../utils/countdown/countdownWeek';
import type { BaseDeps } from '../baseStores';
import { onLanguageChange } from '../preferencesStore';

/** Keeps the lock screen's countdown the same as the app's times. Each foreground renews it. */
export function startCountdownSync({ services, times, preferences }: BaseDeps): Stop {
  const { countdown, device } = services;
  let isDue = false;

  async function sync() {
    if (!isDue) return;
    isDue = false;
    const current = times.getState();
    if (current?.settings.liveCountdown && countdown.isAllowed()) {
      await countdown.show(countdownWeek(current, preferences.getState().language));
    } else {
      await countdown.hide();
    }
  }

  /** Requests that come together make one sync. One that fails is made good by the next. */
  function requestSync() {
    isDue = true;
    Promise.resolve()
      .then(sync)
      .catch(() => undefined);
  }

  requestSync();
  return stopAll([
    times.subscribe(requestSync),
    onLanguageChange(preferences, requestSync),
    onForeground(device, requestSync),
    () => {
      isDue = false;
    },
  ]);
}
