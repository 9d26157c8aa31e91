import type { alerts as turkish } from '../tr/alerts';

export const alerts: typeof turkish = {};
