export const currency = {};
