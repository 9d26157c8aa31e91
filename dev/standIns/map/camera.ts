import { toRadians } from '../../../utils/geo/angles';
import type { Coordinates } from '../../../utils/geo/coordinates';
import type { MapArea } from '../../../utils/geo/mapArea';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

export type Camera = Size & {
  /** Points on screen to a degree of latitude. */
  scale: number;
  pointOf: (place: Coordinates) => Point;
  placeAt: (point: Point) => Coordinates;
};

/** A flat projection that fits the area at zoom 1. */
export function cameraOn(area: MapArea, size: Size, centre: Coordinates, zoom: number): Camera {
  const narrowing = Math.cos(toRadians(area.lat));
  const scale = zoom * Math.min(size.height / area.latSpan, size.width / area.lonSpan / narrowing);
  return {
    ...size,
    scale,
    pointOf: ({ lat, lon }) => ({
      x: size.width / 2 + (lon - centre.lon) * scale * narrowing,
      y: size.height / 2 - (lat - centre.lat) * scale,
    }),
    placeAt: ({ x, y }) => ({
      lat: centre.lat - (y - size.height / 2) / scale,
      lon: centre.lon + (x - size.width / 2) / scale / narrowing,
    }),
  };
}
