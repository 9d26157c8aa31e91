export type Spot = [x: number, y: number];

type Row = {
  from: number;
  to: number;
  gap: number;
  y: number;
  /** How far each spot may stray from its place, so that a crowd does not look drilled. */
  stray?: number;
};

export function rowOfSpots({ from, to, gap, y, stray = 0 }: Row): Spot[] {
  return Array.from({ length: Math.floor((to - from) / gap) + 1 }, (_, index) => {
    const x = from + index * gap;
    return [x + Math.round(stray * Math.sin(x * x)), y + Math.round(stray * Math.cos(x * x * y))];
  });
}

/** One path that repeats a shape, written in relative commands, at every spot. */
export function stamp(shape: string, spots: Spot[]): string {
  return spots.map(([x, y]) => `M${x} ${y}${shape}`).join('');
}
