import type { times as turkish } from '../tr/times';

export const times: typeof turkish = {};
