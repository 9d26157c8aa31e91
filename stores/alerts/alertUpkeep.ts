import { translator } from '../../locales/i18n';
import { onForeground } from '../../services/device';
import { type Stop, stopAll } from '../../services/liveValue';
import { cityName } from '../../utils/cities/city';
import type { createOverlayStore } from '../overlayStore';
import { onLanguageChange } from '../preferencesStore';
import type { AlertsDeps, AlertsStore } from './alertsStore';

type UpkeepDeps = AlertsDeps & {
  alerts: AlertsStore;
  overlays: ReturnType<typeof createOverlayStore>;
};

/** Says that the alerts follow a new city, but only once the phone has scheduled them. */
function announceMoves({ alerts, overlays, preferences, times }: UpkeepDeps): Stop {
  let followed = times.getState()?.place.city;

  return alerts.subscribe((report) => {
    if (!report?.city || !report.scheduled) return;
    const moved = followed && followed.name !== report.city.name;
    followed = report.city;
    if (!moved || !report.permitted || report.plan.length === 0) return;

    const { language } = preferences.getState();
    const city = cityName(report.city, language);
    overlays.showToast(translator(language)('alerts.nowFollow', { city }));
  });
}

/**
 * Plans again whenever an input changes and on every return to the app. No background task does
 * so: it could not see a move, and would keep the old city's alerts ringing for ever.
 */
export function startAlertUpkeep(deps: UpkeepDeps): Stop {
  const sync = () => void deps.alerts.sync();

  sync();
  return stopAll([
    onForeground(deps.services.device, sync),
    deps.times.subscribe(sync),
    deps.alertChoices.subscribe(sync),
    deps.quiet.subscribe(sync),
    onLanguageChange(deps.preferences, sync),
    announceMoves(deps),
  ]);
}
