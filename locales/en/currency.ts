import type { currency as turkish } from '../tr/currency';

export const currency: typeof turkish = {};
