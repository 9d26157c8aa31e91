import { TILE_GRADIENTS } from './palettes';

/** By route name, in the order of Home's tiles. */
export const FEATURES = {
  Guide: { icon: 'map-marker-path', gradient: TILE_GRADIENTS.green },
  Hotel: { icon: 'bed', gradient: TILE_GRADIENTS.navy },
  Quran: { icon: 'book-open-page-variant', gradient: TILE_GRADIENTS.brown },
  Translate: { icon: 'translate', gradient: TILE_GRADIENTS.plum },
  HolyPlaces: { icon: 'mosque', gradient: TILE_GRADIENTS.teal },
  Notes: { icon: 'notebook-edit', gradient: TILE_GRADIENTS.brick },
  Currency: { icon: 'cash-multiple', gradient: TILE_GRADIENTS.brown },
  Assistant: { icon: 'chat-question', gradient: TILE_GRADIENTS.navy },
  Contact: { icon: 'phone-in-talk', gradient: TILE_GRADIENTS.green },
} as const;

export type Feature = keyof typeof FEATURES;
