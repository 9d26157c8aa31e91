/** The dial is drawn around (0, 0) on a square of this side, and scales to the room that it gets. */
export const DIAL_SIDE = 332;

export const RIM_RADIUS = 148;

/** What every layer of the dial hands to its `Svg`. */
export const DIAL_CANVAS = {
  width: '100%',
  height: '100%',
  viewBox: `${-DIAL_SIDE / 2} ${-DIAL_SIDE / 2} ${DIAL_SIDE} ${DIAL_SIDE}`,
};

/** The point at an angle clockwise from the top. */
export function dialPoint(degrees: number, radius: number): { x: number; y: number } {
  'worklet';
  const angle = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** The same point as a path writes it. */
export function pathPoint(degrees: number, radius: number): string {
  'worklet';
  const { x, y } = dialPoint(degrees, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
