import { KAABA_COLORS, ON_GRADIENT, PALETTES } from '../../constants/palettes';

// The mark is the Kaaba, seen through an arch at dawn. It is drawn around 0,0 and is 760 high.

const ARCH = 'M-270 350V-20C-270-190-110-250 0-370C110-250 270-190 270-20V350Z';
const LEFT_WALL = 'M-158 22L0 72V268L-158 218Z';
const RIGHT_WALL = 'M158 22L0 72V268L158 218Z';
const ROOF = 'M-158 22L0-24L158 22L0 72Z';
const BAND = 'M-158 58L0 108L158 58V88L0 138L-158 88Z';
const DOOR = 'M56 148L108 131.5V217L56 233.5Z';
const CRESCENT = 'M14-204A64 64 0 1 0 62-116A51 51 0 1 1 14-204Z';

const [GREEN, DEEP_GREEN] = PALETTES.day.hero;

function gradient(id: string, top: string, bottom: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
  </linearGradient>`;
}

/** Two squares, one turned on the other. */
function star(radius: number): string {
  const square = `x="${-radius}" y="${-radius}" width="${2 * radius}" height="${2 * radius}"`;
  return `<g fill="#fff" opacity="0.05"><rect ${square}/><rect ${square} transform="rotate(45)"/></g>`;
}

export const GROUND = `${gradient('ground', GREEN, DEEP_GREEN)}
  <rect x="-800" y="-800" width="1600" height="1600" fill="url(#ground)"/>
  ${star(340)}`;

export const MARK = `${gradient('dawn', PALETTES.dawn.card, ON_GRADIENT.goldOnGradient)}
  ${gradient('gold', ON_GRADIENT.goldOnGradient, KAABA_COLORS.gold)}
  <path d="${ARCH}" fill="${DEEP_GREEN}" stroke="url(#gold)" stroke-width="22" stroke-linejoin="round"/>
  <path d="${ARCH}" fill="url(#dawn)" transform="translate(0 8) scale(0.87 0.88)"/>
  <path d="${CRESCENT}" fill="${GREEN}"/>
  <path d="${LEFT_WALL}${RIGHT_WALL}${ROOF}" fill="${KAABA_COLORS.front}"/>
  <path d="${LEFT_WALL}" fill="${KAABA_COLORS.side}"/>
  <path d="${ROOF}" fill="#fff" opacity="0.22"/>
  <path d="${BAND}${DOOR}" fill="${KAABA_COLORS.gold}"/>`;

/** White on nothing: the system gives it its colour. */
export const SILHOUETTE = `<mask id="cut" maskUnits="userSpaceOnUse" x="-400" y="-400" width="800" height="800">
    <path d="${ARCH}" fill="none" stroke="#fff" stroke-width="52" stroke-linejoin="round"/>
    <path d="${LEFT_WALL}${RIGHT_WALL}${ROOF}${CRESCENT}" fill="#fff"/>
    <path d="${BAND}" fill="#000" stroke="#000" stroke-width="4"/>
  </mask>
  <rect x="-400" y="-400" width="800" height="800" fill="#fff" mask="url(#cut)"/>`;
