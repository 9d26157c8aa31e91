export const countdown = {};
