import type { hotel as turkish } from '../tr/hotel';

export const hotel: typeof turkish = {};
