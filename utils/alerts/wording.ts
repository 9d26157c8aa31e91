import type { Language } from '../../constants/languages';
import type { Prayer } from '../../constants/prayers';
import { translator } from '../../locales/i18n';
import { remember } from '../cache/remember';
import { cityName } from '../cities/city';
import { arefeJoining } from '../guide/arefe';
import type { Place } from '../place/place';
import type { PrayerEvent } from '../prayer/events';
import type { PrayerSettings } from '../prayer/settings';
import { formatClock } from '../time/format';
import type { Zone } from '../time/zone';
import type { Alert } from './alert';
import type { AlertChoices } from './choices';

export type WordingInput = {
  place: Place;
  settings: PrayerSettings;
  zone: Zone;
  choices: AlertChoices;
  language: Language;
};

type Wording = (event: PrayerEvent) => Pick<Alert, 'title' | 'body'>;

/** An alert can come late or after a flight, so it always says which city and clock time it means. */
export function alertWording({ place, settings, zone, choices, language }: WordingInput): Wording {
  const t = translator(language);
  // Translating for each of the 42 alerts would double the time that a plan takes.
  const wordsOf = remember((prayer: Prayer) => {
    const kind = prayer === 'sunrise' ? 'sunrise' : 'prayer';
    const minutes = choices[prayer].offsetMin;
    const when = minutes > 0 ? 'soon' : 'now';
    const name = t(`common.prayers.${prayer}`);
    return { name, title: t(`alerts.titles.${kind}.${when}`, { prayer: name, minutes }) };
  });

  return (event) => {
    const { name, title } = wordsOf(event.prayer);
    const fact = `${cityName(place.city, language)} · ${name} ${formatClock(event.at, zone)}`;
    const joining = arefeJoining(event, place.position, settings.hijriCorrection);
    return { title, body: joining ? `${fact}\n${t(`guide.arefe.${joining}`)}` : fact };
  };
}
