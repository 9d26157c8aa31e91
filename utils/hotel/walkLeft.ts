import type { RouteReply } from '../../api/contract';
import { toRadians } from '../geo/angles';
import { type Coordinates, distanceKm } from '../geo/coordinates';

type WalkLeft = {
  km: number;
  minutes: number;
  /** How far the pilgrim is from the route's line. */
  strayM: number;
};

/** Over the length of a street the earth is flat enough. */
function nearestOnLeg(position: Coordinates, from: Coordinates, to: Coordinates): Coordinates {
  const lonWeight = Math.cos(toRadians(from.lat)) ** 2;
  const north = to.lat - from.lat;
  const east = to.lon - from.lon;
  const along = (position.lat - from.lat) * north + (position.lon - from.lon) * east * lonWeight;
  const share = along <= 0 ? 0 : Math.min(1, along / (north ** 2 + east ** 2 * lonWeight));
  return { lat: from.lat + share * north, lon: from.lon + share * east };
}

/** What remains from the nearest point of the route, so the figures fall with no new request. */
export function walkLeft(route: RouteReply, position: Coordinates): WalkLeft {
  let lineKm = 0;
  let nearest = { strayKm: Infinity, walkedKm: 0 };
  route.points.forEach((to, index) => {
    const from = route.points[index - 1] ?? to;
    const point = nearestOnLeg(position, from, to);
    const strayKm = distanceKm(position, point);
    if (strayKm < nearest.strayKm)
      nearest = { strayKm, walkedKm: lineKm + distanceKm(from, point) };
    lineKm += distanceKm(from, to);
  });

  const share = lineKm > 0 ? 1 - nearest.walkedKm / lineKm : 1;
  return {
    km: (share * route.distanceM) / 1000,
    minutes: Math.max(1, Math.round((share * route.durationS) / 60)),
    strayM: nearest.strayKm * 1000,
  };
}
