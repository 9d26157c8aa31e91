import { SPOTS } from '../../../dev/spots';
import { locate, nearestCity } from '../../../utils/cities/nearestCity';

test.each([
  ['Sultanahmet', 'İstanbul', SPOTS.istanbul],
  ['Ümraniye', 'İstanbul', { lat: 41.016, lon: 29.124 }],
  ['the centre of Konya', 'Konya', SPOTS.konya],
  ['a district with its own calendar', 'Alanya', { lat: 36.55, lon: 32 }],
  ['Mina', 'Mekke', { lat: 21.413, lon: 39.893 }],
  ['Arafat', 'Mekke', SPOTS.arafat],
  ['Medina’s airport', 'Medine', { lat: 24.553, lon: 39.705 }],
  ['Jeddah’s airport', 'Cidde', SPOTS.jeddahAirport],
  ['Kreuzberg', 'Berlin', { lat: 52.499, lon: 13.403 }],
  ['Brooklyn', 'New York', { lat: 40.65, lon: -73.95 }],
])('%s is named %s', (_place, name, position) => {
  expect(nearestCity(position).name).toBe(name);
});

test('a position in the Empty Quarter is inside no city', () => {
  expect(locate({ lat: 20, lon: 50 }).isInside).toBe(false);
});
