import { MINUTE_MS } from '../../constants/time';
import type { Media } from '../media/media';
import { eventsFrom, type PrayerEvent } from '../prayer/events';
import type { Timetable } from '../prayer/timetable';
import { addDays, dayAt } from '../time/calendarDay';
import type { Instant } from '../time/zone';
import type { Alert } from './alert';
import { alertedPrayers } from './choices';
import { openAppNotices } from './notices';
import { quietened } from './quiet';
import { soundOf } from './sounds';
import { alertWording, type WordingInput } from './wording';

/** Six a day and the notices make 44, inside the 64 that iOS keeps. */
const PLANNED_DAYS = 7;

/** Yesterday's Isha can still be ahead, and an early alert for tomorrow's İmsak already past. */
const SEARCHED_DAYS = PLANNED_DAYS + 3;

type PlanInput = WordingInput & {
  timetable: Timetable;
  quietUntil: Instant;
  media: Media;
  now: Instant;
};

function prayerAlerts(input: PlanInput): Alert[] {
  const { timetable, choices, media, zone, now } = input;
  const wordingOf = alertWording(input);
  const dueAt = ({ prayer, at }: PrayerEvent) => at - choices[prayer].offsetMin * MINUTE_MS;

  return eventsFrom(timetable, addDays(dayAt(now, zone), -1), SEARCHED_DAYS)
    .filter((event) => choices[event.prayer].enabled && dueAt(event) > now)
    .sort((a, b) => dueAt(a) - dueAt(b))
    .slice(0, PLANNED_DAYS * alertedPrayers(choices).length)
    .map((event) => ({
      id: `${event.day}-${event.prayer}`,
      at: dueAt(event),
      prayer: event.prayer,
      sound: soundOf(event.prayer, choices[event.prayer], media),
      ...wordingOf(event),
    }));
}

/** Everything that the phone should have pending, soonest first. */
export function planAlerts(input: PlanInput): Alert[] {
  const alerts = prayerAlerts(input);
  const last = alerts.at(-1);
  if (!last) return [];

  return [...alerts, ...openAppNotices(last.at, input.zone, input.language)]
    .map((alert) => quietened(alert, input.quietUntil))
    .sort((a, b) => a.at - b.at);
}
