import * as z from 'zod/mini';

const spotSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  name: z.optional(z.string()),
  addressText: z.optional(z.string()),
});

/** Where the pilgrim says that the hotel is. A search also knows its name and address. */
export type HotelSpot = z.infer<typeof spotSchema>;

/** A link can carry only text, so no link can move the hotel. */
export function spotIn(routeParams: unknown): HotelSpot | undefined {
  return spotSchema.safeParse(routeParams).data;
}
