import type { Coordinates } from './coordinates';

/** What a map shows at the least: a centre, and a height and width in degrees. */
export type MapArea = Coordinates & { latSpan: number; lonSpan: number };

/** About 650 m: a few streets around a single point. */
const LEAST_SPAN = 0.006;
/** Leaves room for a pin's head at the edge. */
const MARGIN = 1.5;

function extentOf(values: number[]): { middle: number; span: number } {
  const least = Math.min(...values);
  const most = Math.max(...values);
  return { middle: (least + most) / 2, span: Math.max((most - least) * MARGIN, LEAST_SPAN) };
}

export function areaAround(points: Coordinates[]): MapArea {
  const lat = extentOf(points.map((point) => point.lat));
  const lon = extentOf(points.map((point) => point.lon));
  return { lat: lat.middle, lon: lon.middle, latSpan: lat.span, lonSpan: lon.span };
}
