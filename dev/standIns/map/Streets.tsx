import { Path, Rect } from 'react-native-svg';
import type { Palette } from '../../../constants/palettes';
import type { Camera } from './camera';

type StreetsProps = { camera: Camera; palette: Palette };

/** The pretend town has a street on every thousandth of a degree. */
const BLOCK_DEGREES = 0.001;
const LEAST_BLOCK_POINTS = 18;
const AVENUE_EVERY = 4;

function range(from: number, to: number): number[] {
  const first = Math.floor(from);
  return Array.from({ length: Math.ceil(to) - first }, (_, index) => first + index);
}

function box(left: number, top: number, right: number, bottom: number): string {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

/** From 0 to 1, and always the same for a block. */
function lotOf(row: number, column: number): number {
  return Math.abs(Math.sin(row * 37.1 + column * 91.7) * 1000) % 1;
}

function drawBlocks(camera: Camera): { buildings: string; parks: string } {
  const doublings = Math.ceil(Math.log2(LEAST_BLOCK_POINTS / (BLOCK_DEGREES * camera.scale)));
  const step = BLOCK_DEGREES * 2 ** Math.max(0, doublings);
  const lane = step * camera.scale * 0.03;
  const kerb = (street: number) => lane * (street % AVENUE_EVERY === 0 ? 5 : 2);
  const northWest = camera.placeAt({ x: 0, y: 0 });
  const southEast = camera.placeAt({ x: camera.width, y: camera.height });
  let buildings = '';
  let parks = '';

  for (const row of range(southEast.lat / step, northWest.lat / step)) {
    for (const column of range(northWest.lon / step, southEast.lon / step)) {
      const from = camera.pointOf({ lat: (row + 1) * step, lon: column * step });
      const to = camera.pointOf({ lat: row * step, lon: (column + 1) * step });
      const [left, right] = [from.x + kerb(column), to.x - kerb(column + 1)];
      const [top, bottom] = [from.y + kerb(row + 1), to.y - kerb(row)];
      const [x, y] = [(left + right) / 2, (top + bottom) / 2];
      const lot = lotOf(row, column);
      if (lot < 0.08) parks += box(left, top, right, bottom);
      else if (lot < 0.3)
        buildings += box(left, top, x - lane, bottom) + box(x + lane, top, right, bottom);
      else if (lot < 0.5)
        buildings += box(left, top, right, y - lane) + box(left, y + lane, right, bottom);
      else buildings += box(left, top, right, bottom);
    }
  }
  return { buildings, parks };
}

export function Streets({ camera, palette }: StreetsProps) {
  const { buildings, parks } = drawBlocks(camera);
  return (
    <>
      <Rect
        width={camera.width}
        height={camera.height}
        fill={palette.isDark ? palette.border : palette.card}
      />
      <Path d={buildings} fill={palette.scene.shade} opacity={palette.isDark ? 1 : 0.6} />
      <Path d={parks} fill={palette.scene.dome} opacity={0.35} />
    </>
  );
}
