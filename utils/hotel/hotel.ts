import * as v from 'valibot';
import type { Coordinates } from '../geo/coordinates';
import { toWesternDigits } from '../text/digits';
import { withoutDirectionMarks } from '../text/direction';
import type { Instant } from '../time/zone';

export const HOTEL_FIELDS = ['name', 'room', 'nearestGate', 'addressText', 'phone'] as const;

export type HotelField = (typeof HOTEL_FIELDS)[number];

/** Only the name is needed. What was left out is empty. */
export type HotelDetails = Record<HotelField, string>;

export type Hotel = HotelDetails & Coordinates & { savedAt: Instant };

export const NO_DETAILS: HotelDetails = {
  name: '',
  room: '',
  nearestGate: '',
  addressText: '',
  phone: '',
};

export const HOTEL_LIMITS = { name: 80, room: 20, nearestGate: 80, addressText: 300, phone: 30 };

const PROBLEMS = ['missing', 'tooLong', 'notAPhone'] as const;

export type HotelProblems = Partial<Record<HotelField, (typeof PROBLEMS)[number]>>;

const PHONE_OR_NOTHING = /^(\(?\+?([\s()./\u2010-\u2015-]*\d){7,17})?$/;

function textFor(field: HotelField) {
  return v.pipe(v.string(), v.trim(), v.maxLength(HOTEL_LIMITS[field], 'tooLong'));
}

const detailsSchema = v.object({
  name: v.pipe(textFor('name'), v.nonEmpty('missing')),
  room: textFor('room'),
  nearestGate: textFor('nearestGate'),
  addressText: textFor('addressText'),
  phone: v.pipe(
    textFor('phone'),
    v.transform((phone) => withoutDirectionMarks(toWesternDigits(phone)).trim()),
    v.regex(PHONE_OR_NOTHING, 'notAPhone'),
  ),
});

/** The details as they are saved, or null with what is wrong in each field. */
export function checkDetails(typed: HotelDetails): {
  details: HotelDetails | null;
  problems: HotelProblems;
} {
  const { success, output, issues } = v.safeParse(detailsSchema, typed);
  const problems: HotelProblems = {};
  for (const field of HOTEL_FIELDS) {
    const message = issues?.find((issue) => v.getDotPath(issue) === field)?.message;
    problems[field] = PROBLEMS.find((problem) => problem === message);
  }
  return { details: success ? output : null, problems };
}
