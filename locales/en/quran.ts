import type { quran as turkish } from '../tr/quran';

export const quran: typeof turkish = {};
