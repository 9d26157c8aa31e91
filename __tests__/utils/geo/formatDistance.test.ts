import { formatDistance } from '../../../utils/geo/formatDistance';

test.each([
  [0.64, 'tr', '640 m'],
  [0.9998, 'tr', '1,0 km'],
  [2405.2, 'tr', '2.405 km'],
  [2405.2, 'en', '2,405 km'],
])('%f km in %s reads "%s"', (km, language, shown) => {
  expect(formatDistance(km, language)).toBe(shown);
});
