/** Places to stand, for the panel and for tests. */
export const SPOTS = {
  istanbul: { lat: 41.01, lon: 28.98, zone: 'Europe/Istanbul' },
  konya: { lat: 37.871, lon: 32.485, zone: 'Europe/Istanbul' },
  cologne: { lat: 50.938, lon: 6.96, zone: 'Europe/Berlin' },
  jeddahAirport: { lat: 21.68, lon: 39.157, zone: 'Asia/Riyadh' },
  mecca: { lat: 21.4135, lon: 39.8215, zone: 'Asia/Riyadh' },
  kaaba: { lat: 21.4227, lon: 39.8264, zone: 'Asia/Riyadh' },
  arafat: { lat: 21.355, lon: 39.984, zone: 'Asia/Riyadh' },
  medina: { lat: 24.469, lon: 39.614, zone: 'Asia/Riyadh' },
  tromso: { lat: 69.649, lon: 18.955, zone: 'Europe/Oslo' },
};
