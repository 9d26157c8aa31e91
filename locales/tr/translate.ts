export const translate = {};
