export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { cell: 12, card: 16, tile: 20, hero: 24, pill: 35 } as const;

export const ICON_SIZE = { sm: 16, md: 24, lg: 30, xl: 48 } as const;

export const GUTTER = 20;

/** The smallest side of anything that can be tapped. */
export const TARGET = 48;

export const PILL_HEIGHT = 70;

export const SHADOW = {
  card: '0 2px 8px rgba(10, 20, 15, 0.07)',
  raised: '0 6px 18px rgba(10, 20, 15, 0.22)',
} as const;

/** The pill and the gap under it. */
export const PILL_CLEARANCE = PILL_HEIGHT + SPACE.sm;
