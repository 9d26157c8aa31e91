import { DAY_MS, MINUTE_MS } from '../../constants/time';

/** Milliseconds since 1970 in UTC. */
export type Instant = number;

export type Zone = {
  name: string;
  /** How far the zone's clocks are ahead of UTC, in milliseconds. */
  offsetAt: (instant: Instant) => number;
};

/**
 * Hermes keeps its first time zone until the app restarts, so `Date`'s local getters go stale on a
 * trip. Every clock time is therefore UTC plus the offset that a zone gives.
 */
function buildZone(name: string): Zone {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const offsetsAtMidnight = new Map<number, number>();

  function readOffset(instant: Instant): number {
    const numbers = format.format(instant).split(/\D+/).map(Number);
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = numbers;
    const wholeMinute = Math.floor(instant / MINUTE_MS) * MINUTE_MS;
    // Hermes on Android asks the system for hours 1 to 24, even for the h23 cycle.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinute;
  }

  function offsetAtMidnight(dayNumber: number): number {
    const offset = offsetsAtMidnight.get(dayNumber) ?? readOffset(dayNumber * DAY_MS);
    offsetsAtMidnight.set(dayNumber, offset);
    return offset;
  }

  return {
    name,
    // Intl crosses into native code on a phone, so only a day with a clock change asks each time.
    offsetAt(instant) {
      const dayNumber = Math.floor(instant / DAY_MS);
      const offset = offsetAtMidnight(dayNumber);
      return offset === offsetAtMidnight(dayNumber + 1) ? offset : readOffset(instant);
    },
  };
}

const zones = new Map<string, Zone>();

/** The same object for the same name, so zones can be compared with `===`. */
export function namedZone(name: string): Zone {
  const zone = zones.get(name) ?? buildZone(name);
  zones.set(name, zone);
  return zone;
}
