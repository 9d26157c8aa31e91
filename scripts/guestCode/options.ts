import { z } from 'zod';
import type { CalendarDay } from '../../utils/time/calendarDay';
import { readArguments } from '../support/readArguments';

const USAGE = 'npm run guest-code -- --label "Umre 2027" --until 2027-06-30';

export type CodeOrder = { label: string; until: CalendarDay };

export function readOrder(args: string[], today: CalendarDay): CodeOrder {
  const values = readArguments(args, ['label', 'until'], `Usage: ${USAGE}`);
  const label = values.label?.trim() ?? '';
  const until = values.until?.trim() ?? '';

  if (!label) throw new Error(`Give the code a --label, which its guests will see: ${USAGE}`);
  if (!z.iso.date().safeParse(until).success) {
    throw new Error(`Give the code's last day as --until year-month-day: ${USAGE}`);
  }
  if (until < today) throw new Error(`--until ${until} has already passed.`);
  return { label, until };
}
