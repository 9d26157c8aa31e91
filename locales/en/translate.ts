import type { translate as turkish } from '../tr/translate';

export const translate: typeof turkish = {};
