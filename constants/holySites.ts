export const KAABA = { lat: 21.4225, lon: 39.8262 };
export const PROPHETS_MOSQUE = { lat: 24.4672, lon: 39.6111 };
