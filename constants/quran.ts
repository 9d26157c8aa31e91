import type { Gradient, Light } from './palettes';

/** Each reciter's folder at the recitation source. */
export const RECITER_FOLDERS = {
  alafasy: 'Alafasy_128kbps',
  sudais: 'Abdurrahmaan_As-Sudais_192kbps',
  husary: 'Husary_128kbps',
} as const;

export type Reciter = keyof typeof RECITER_FOLDERS;

export const RECITERS = Object.keys(RECITER_FOLDERS) as Reciter[];

/** The reader's text size, in percent of the phone's. */
export const READER_SIZE = { smallest: 80, usual: 100, largest: 180, step: 20 } as const;

export const TANZIL_URL = 'https://tanzil.net';

type Parchment = { page: Gradient; highlight: string };

const PALE: Parchment = { page: ['#FAEFD6', '#FDF6E4'], highlight: '#F5E2B3' };

export const PARCHMENTS: Record<Light, Parchment> = {
  dawn: PALE,
  day: PALE,
  dusk: { page: ['#241A16', '#1C1415'], highlight: '#40301A' },
  night: { page: ['#0E1B2B', '#0A1522'], highlight: '#2E2D24' },
};

export const GILDING = { fill: '#E6C86B', edge: '#C9A03F', ink: '#2A2018' } as const;
