import type { guide as turkish } from '../tr/guide';

export const guide: typeof turkish = {};
