import type { access as turkish } from '../tr/access';

export const access: typeof turkish = {};
