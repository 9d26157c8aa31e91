export const hotel = {};
