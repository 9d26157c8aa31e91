import * as v from 'valibot';
import { routeReply } from '../contract';
import type { Providers } from './providers';
import { getJson } from './requests';

/** With no such limit, a point far from every path gets a route to somewhere else. */
const NEAREST_PATH_M = 500;

const reply = v.union([
  v.object({ code: v.picklist(['NoRoute', 'NoSegment']) }),
  v.object({
    code: v.literal('Ok'),
    waypoints: v.array(v.object({ distance: v.number() })),
    routes: v.array(
      v.object({
        distance: v.number(),
        duration: v.number(),
        geometry: v.object({ coordinates: v.array(v.tuple([v.number(), v.number()])) }),
      }),
    ),
  }),
]);

export function osrmProvider(url: string): Providers['routes'] {
  const params = {
    overview: 'full',
    geometries: 'geojson',
    radiuses: `${NEAREST_PATH_M};${NEAREST_PATH_M}`,
  };

  return async ({ from, to }, signal) => {
    const address = `${url}/route/v1/foot/${from.lon},${from.lat};${to.lon},${to.lat}`;
    const found = v.parse(reply, await getJson(address, { params, signal, statuses: [200, 400] }));
    if (found.code !== 'Ok') return null;

    const [walk] = found.routes;
    // Other servers speak this protocol too, and may not keep to the radius.
    if (!walk || found.waypoints.some(({ distance }) => distance > NEAREST_PATH_M)) return null;
    return v.parse(routeReply, {
      points: walk.geometry.coordinates.map(([lon, lat]) => ({ lat, lon })),
      distanceM: Math.round(walk.distance),
      durationS: Math.round(walk.duration),
    });
  };
}
