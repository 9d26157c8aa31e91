import { CalculationMethod } from 'adhan';
import { PRAYERS } from '../../constants/prayers';
import { adhanMinutes } from '../../utils/prayer/adhanMinutes';
import { DAY_MINUTES, toInstants } from '../../utils/prayer/dayMinutes';
import { DEFAULT_PRAYER_SETTINGS } from '../../utils/prayer/settings';
import { type Timetable, timetableFor } from '../../utils/prayer/timetable';
import { formatClock } from '../../utils/time/format';
import type { PublishedTable } from './publishedTables';

/** The shares are percentages, and the worst miss is in minutes. */
export type Score = { times: number; exact: number; withinAMinute: number; worst: number };

type Engine = (table: PublishedTable) => Timetable['timesOn'];

function defaultTimetable(table: PublishedTable): Timetable {
  return timetableFor(table, DEFAULT_PRAYER_SETTINGS, table.zone);
}

export const refik: Engine = (table) => defaultTimetable(table).timesOn;

export const plainAdhan: Engine = (table) => {
  const preset = defaultTimetable(table).method === 'ummAlQura' ? 'UmmAlQura' : 'Turkey';
  return (day) => toInstants(adhanMinutes(CalculationMethod[preset](), table, day), day);
};

function minutesApart(clock: string, other: string): number {
  const minutesOf = (text: string) => Number(text.slice(0, 2)) * 60 + Number(text.slice(3));
  const gap = Math.abs(minutesOf(clock) - minutesOf(other));
  return Math.min(gap, DAY_MINUTES - gap);
}

function missesIn(table: PublishedTable, engine: Engine): number[] {
  const timesOn = engine(table);
  return table.rows.flatMap((row) => {
    const times = timesOn(row.date);
    return PRAYERS.map((prayer) =>
      // Plain adhan has no time at all on a polar day.
      Number.isNaN(times[prayer])
        ? Infinity
        : minutesApart(formatClock(times[prayer], table.zone), row[prayer]),
    );
  });
}

export function score(tables: PublishedTable[], engine: Engine): Score {
  const misses = tables.flatMap((table) => missesIn(table, engine));
  const shareWithin = (minutes: number) =>
    (100 * misses.filter((miss) => miss <= minutes).length) / misses.length;
  return {
    times: misses.length,
    exact: shareWithin(0),
    withinAMinute: shareWithin(1),
    worst: misses.reduce((worst, miss) => Math.max(worst, miss)),
  };
}
