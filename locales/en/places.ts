import type { places as turkish } from '../tr/places';

export const places: typeof turkish = {};
