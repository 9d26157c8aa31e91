import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS } from '../../constants/time';
import { type Stop, stopAll } from '../../services/liveValue';
import type { Place } from '../../utils/place/place';
import { type PrayerInterval, prayerInterval } from '../../utils/prayer/events';
import type { PrayerSettings } from '../../utils/prayer/settings';
import { type Timetable, timetableFor } from '../../utils/prayer/timetable';
import { type CalendarDay, dayAt } from '../../utils/time/calendarDay';
import type { Zone } from '../../utils/time/zone';
import type { PlaceStore } from '../place/placeStore';
import type { StoreDeps } from '../storeDeps';
import type { PrayerSettingsStore } from './prayerSettingsStore';

export type PrayerTimes = {
  place: Place;
  settings: PrayerSettings;
  zone: Zone;
  today: CalendarDay;
  timetable: Timetable;
  interval: PrayerInterval;
};

/** Null until there is a place. It changes only when one of its fields does. */
export type TimesStore = StoreApi<PrayerTimes | null>;

type TimesDeps = StoreDeps & { place: PlaceStore; prayerSettings: PrayerSettingsStore };

function currentTimes(deps: TimesDeps, shown: PrayerTimes | null): PrayerTimes | null {
  const { place } = deps.place.getState();
  if (!place) return null;

  const settings = deps.prayerSettings.getState();
  const now = deps.services.clock.now();
  const zone = deps.services.clock.zone();
  const today = dayAt(now, zone);

  const sameInputs =
    shown?.place === place &&
    shown.settings === settings &&
    shown.zone === zone &&
    shown.today === today;
  if (sameInputs && shown.interval.previous.at <= now && now < shown.interval.next.at) return shown;

  const timetable = timetableFor(place.position, settings, zone);
  return {
    place,
    settings,
    zone,
    today,
    timetable,
    interval: prayerInterval(timetable, now, zone),
  };
}

export function createTimesStore(deps: TimesDeps): TimesStore {
  return createStore(() => currentTimes(deps, null));
}

/** Prayer times and midnight fall on whole minutes, so it looks at each one while the app is open. */
export function startTimesClock(deps: TimesDeps & { times: TimesStore }): Stop {
  const { clock, device } = deps.services;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refresh() {
    clearTimeout(timer);
    if (device.active.get()) timer = setTimeout(refresh, MINUTE_MS - (clock.now() % MINUTE_MS));
    deps.times.setState((shown) => currentTimes(deps, shown), true);
  }

  refresh();
  return stopAll([
    deps.place.subscribe(refresh),
    deps.prayerSettings.subscribe(refresh),
    device.active.subscribe(refresh),
    () => clearTimeout(timer),
  ]);
}
