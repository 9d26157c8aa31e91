import type { Language } from '../../constants/languages';
import { translator } from '../../locales/i18n';
import { cityName } from '../cities/city';
import { arefeJoining } from '../guide/arefe';
import type { Place } from '../place/place';
import type { PrayerEvent } from '../prayer/events';
import type { PrayerSettings } from '../prayer/settings';
import { formatClock } from '../time/format';
import type { Zone } from '../time/zone';
import type { Alert } from './alert';

export type WordingInput = {
  place: Place;
  settings: PrayerSettings;
  zone: Zone;
  language: Language;
};

/** An alert can come late or after a flight, so it always says which city and clock time it means. */
export function alertWording(
  event: PrayerEvent,
  minutes: number,
  { place, settings, zone, language }: WordingInput,
): Pick<Alert, 'title' | 'body'> {
  const t = translator(language);
  const kind = event.prayer === 'sunrise' ? 'sunrise' : 'prayer';
  const prayer = t(`common.prayers.${event.prayer}`);
  const fact = `${cityName(place.city, language)} · ${prayer} ${formatClock(event.at, zone)}`;
  const joining = arefeJoining(event, place.position, settings.hijriCorrection);

  return {
    title: t(`alerts.titles.${kind}.${minutes > 0 ? 'soon' : 'now'}`, { prayer, minutes }),
    body: joining ? `${fact}\n${t(`guide.arefe.${joining}`)}` : fact,
  };
}
