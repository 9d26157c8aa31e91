import * as v from 'valibot';

const spotSchema = v.object({
  lat: v.number(),
  lon: v.number(),
  name: v.optional(v.string()),
  addressText: v.optional(v.string()),
});

/** Where the pilgrim says that the hotel is. A search also knows its name and address. */
export type HotelSpot = v.InferOutput<typeof spotSchema>;

/** A link can carry only text, so no link can move the hotel. */
export function spotIn(routeParams: unknown): HotelSpot | undefined {
  const spot = v.safeParse(spotSchema, routeParams);
  return spot.success ? spot.output : undefined;
}
