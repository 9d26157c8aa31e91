import { z } from 'zod';
import { ASR_SCHOOLS, DEFAULT_PRAYER_SETTINGS, METHODS } from '../../utils/prayer/settings';
import { namedZone } from '../../utils/time/zone';
import { readArguments } from '../support/readArguments';

const USAGE = `Usage: npm run --silent timetable -- --at=41.01,28.98 --zone Europe/Istanbul --from 2027-02-01 --days 28
Optional: --method ${METHODS.join('|')}
          --asr standard|hanafi`;

const MOST_DAYS = 3660;
const POSITION = /^[+-]?\d+(\.\d+)?\s*,\s*[+-]?\d+(\.\d+)?$/;

function isZone(name: string): boolean {
  try {
    namedZone(name);
    return true;
  } catch {
    return false;
  }
}

const NOT_A_ZONE = 'must be a time zone such as Europe/Istanbul or Asia/Riyadh';

const optionsSchema = z.object({
  at: z
    .string('must be latitude,longitude with decimal points, not commas, such as --at=41.01,28.98')
    .trim()
    .regex(POSITION)
    .transform((text) => {
      const [lat = 0, lon = 0] = text.split(',').map(Number);
      return { lat, lon };
    })
    .refine(({ lat }) => Math.abs(lat) <= 90, 'needs a latitude from -90 to 90')
    .refine(({ lon }) => Math.abs(lon) <= 180, 'needs a longitude from -180 to 180'),
  zone: z.string(NOT_A_ZONE).trim().refine(isZone, NOT_A_ZONE).transform(namedZone),
  from: z.iso
    .date({ error: 'must be a real date written as 2027-02-01', abort: true })
    .refine((day) => day >= '1971' && day < '2150', 'must be in the years 1971 to 2149'),
  days: z.coerce
    .number(`must be a whole number from 1 to ${MOST_DAYS}`)
    .int()
    .min(1)
    .max(MOST_DAYS),
  method: z
    .enum(METHODS, 'must be one of the methods below')
    .default(DEFAULT_PRAYER_SETTINGS.method),
  asr: z.enum(ASR_SCHOOLS, 'must be standard or hanafi').default(DEFAULT_PRAYER_SETTINGS.asrSchool),
});

export type TimetableOptions = z.output<typeof optionsSchema>;

export function readOptions(args: string[]): TimetableOptions {
  const values = readArguments(args, Object.keys(optionsSchema.shape), USAGE);
  const options = optionsSchema.safeParse(values);
  if (options.success) return options.data;

  const problems = options.error.issues.map(({ path, message }) => `--${path.join()} ${message}.`);
  throw new Error([...problems, '', USAGE].join('\n'));
}
