/** After `denied` the system will ask again. After `blocked` only its settings can allow it. */
export type Permission = 'unasked' | 'granted' | 'denied' | 'blocked';
