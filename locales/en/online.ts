import type { online as turkish } from '../tr/online';

export const online: typeof turkish = {};
