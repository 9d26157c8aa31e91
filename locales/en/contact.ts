import type { contact as turkish } from '../tr/contact';

export const contact: typeof turkish = {};
