import type { qibla as turkish } from '../tr/qibla';

export const qibla: typeof turkish = {};
