import type { notes as turkish } from '../tr/notes';

export const notes: typeof turkish = {};
