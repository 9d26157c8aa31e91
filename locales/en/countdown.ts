import type { countdown as turkish } from '../tr/countdown';

export const countdown: typeof turkish = { title: 'Live countdown' };
