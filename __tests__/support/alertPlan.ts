import { SPOTS } from '../../dev/spots';
import { DEFAULT_ALERT_CHOICES } from '../../utils/alerts/choices';
import { planAlerts } from '../../utils/alerts/plan';
import { placeOfFix } from '../../utils/place/place';
import { DEFAULT_PRAYER_SETTINGS } from '../../utils/prayer/settings';
import { namedZone } from '../../utils/time/zone';
import { timetableAt } from './clockTimes';
import { SAMPLE_ADHANS } from './media';

const CHIME = {
  id: 'chime',
  name: { tr: 'Tını', en: 'Chime' },
  alertFile: 'chime.wav',
  recording: 1,
};

export const WITHOUT_ADHANS = { chimes: [CHIME], adhans: [], photos: [] };
export const WITH_ADHANS = { ...WITHOUT_ADHANS, adhans: SAMPLE_ADHANS };

export function choice(change = {}) {
  return { enabled: true, offsetMin: 0, soundId: null, ...change };
}

export function plan({
  spot = SPOTS.istanbul,
  now = '2027-02-02T10:00+03:00',
  choices = {},
  ...rest
} = {}) {
  return planAlerts({
    place: placeOfFix({ lat: spot.lat, lon: spot.lon, accuracyM: 15 }, spot.zone),
    settings: DEFAULT_PRAYER_SETTINGS,
    zone: namedZone(spot.zone),
    timetable: timetableAt(spot),
    choices: { ...DEFAULT_ALERT_CHOICES, ...choices },
    quietUntil: 0,
    language: 'tr',
    media: WITH_ADHANS,
    now: new Date(now).getTime(),
    ...rest,
  });
}

export const ofPrayers = (alerts) => alerts.filter((alert) => alert.prayer);

export const withId = (alerts, id) => alerts.find((alert) => alert.id === id);
