export const LIGHTS = ['dawn', 'day', 'dusk', 'night'] as const;

export type Light = (typeof LIGHTS)[number];

export type Gradient = readonly [string, string];

export type Palette = {
  isDark: boolean;
  skyTop: string;
  skyHorizon: string;
  page: string;
  card: string;
  border: string;
  /** Cells, icon squares and other quiet fills inside a card. */
  cell: string;
  text: string;
  secondary: string;
  primary: string;
  onPrimary: string;
  gold: string;
  error: string;
  hero: Gradient;
  scene: { hills: string; walls: string; shade: string; dome: string; arches: string; orb: string };
};

export const PALETTES: Record<Light, Palette> = {
  dawn: {
    isDark: false,
    skyTop: '#C9D3F0',
    skyHorizon: '#FFE0B8',
    page: '#FFF6E9',
    card: '#FFFDF8',
    border: '#EAD8BE',
    cell: '#FBEBD5',
    text: '#2A2018',
    secondary: '#66553F',
    primary: '#8A4418',
    onPrimary: '#FFFFFF',
    gold: '#7A5600',
    error: '#9B2626',
    hero: ['#8A4418', '#5A2E3E'],
    scene: {
      hills: '#EBC9B4',
      walls: '#FFF1DC',
      shade: '#E3C39C',
      dome: '#3E8560',
      arches: '#C79A62',
      orb: '#FFF7DF',
    },
  },
  day: {
    isDark: false,
    skyTop: '#9AD7EA',
    skyHorizon: '#E9F6EA',
    page: '#F5F7F2',
    card: '#FFFFFF',
    border: '#D9E5DA',
    cell: '#E6F2E9',
    text: '#15221B',
    secondary: '#4A5B51',
    primary: '#17663F',
    onPrimary: '#FFFFFF',
    gold: '#775700',
    error: '#A32A2A',
    hero: ['#17663F', '#0C3F3A'],
    scene: {
      hills: '#BFE0D6',
      walls: '#FFFBF0',
      shade: '#E4DCC3',
      dome: '#2C9160',
      arches: '#C9AC66',
      orb: '#FFFBE0',
    },
  },
  dusk: {
    isDark: true,
    skyTop: '#33203F',
    skyHorizon: '#C9642F',
    page: '#1C1415',
    card: '#2D2120',
    border: '#4B3630',
    cell: '#432D23',
    text: '#FFF6E8',
    secondary: '#DDC3A8',
    primary: '#FFA25E',
    onPrimary: '#24140A',
    gold: '#FFCF7A',
    error: '#FF9A8F',
    hero: ['#8F3F1C', '#47233F'],
    scene: {
      hills: '#7A3D35',
      walls: '#3D2628',
      shade: '#2E1C20',
      dome: '#2F4A38',
      arches: '#F2A444',
      orb: '#FFD9A0',
    },
  },
  night: {
    isDark: true,
    skyTop: '#06101F',
    skyHorizon: '#174062',
    page: '#0A1522',
    card: '#142438',
    border: '#263C57',
    cell: '#173A3F',
    text: '#F4F7FA',
    secondary: '#AFC0D2',
    primary: '#74CE9A',
    onPrimary: '#06200F',
    gold: '#F2C869',
    error: '#FF9A8F',
    hero: ['#1C4A63', '#1B2750'],
    scene: {
      hills: '#12304B',
      walls: '#1B3A52',
      shade: '#132B40',
      dome: '#1D6A57',
      arches: '#E9B04C',
      orb: '#E8F3FF',
    },
  },
};

/** Tiles keep their colour in every light, so a pilgrim can find a feature by it. */
export const TILE_GRADIENTS = {
  green: ['#1E5A44', '#2E7358'],
  navy: ['#1E3F66', '#2F5C8F'],
  brown: ['#63421F', '#85602F'],
  plum: ['#4A2F60', '#684884'],
  teal: ['#17545C', '#24717A'],
  brick: ['#6A3232', '#8C4A44'],
} as const satisfies Record<string, Gradient>;

/** Text and marks on a hero or a tile. */
export const ON_GRADIENT = { onGradient: '#FFFFFF', goldOnGradient: '#FFE4A6' } as const;

/** A quiet fill on a hero or a tile. */
export const SHADE_ON_GRADIENT = 'rgba(0, 0, 0, 0.22)';

export const KAABA_COLORS = { front: '#16161A', side: '#2A2A31', gold: '#E0B550' } as const;

export const SCRIM = 'rgba(6, 12, 20, 0.6)';

/** The colours that text and icons may take. */
export type Ink =
  'text' | 'secondary' | 'primary' | 'onPrimary' | 'gold' | 'error' | keyof typeof ON_GRADIENT;
