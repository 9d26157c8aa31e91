import { MEDINA } from '../../../utils/cities/holyCities';
import { placeAfterFix, placeOfCity, placeOfFix } from '../../../utils/place/place';

const ZONE = 'Europe/Istanbul';
const northOfKonya = (km) => ({ lat: 37.871 + km / 111.2, lon: 32.485, accuracyM: 20 });
const konya = placeOfFix(northOfKonya(0), ZONE);

test('a move of 9 km changes nothing', () => {
  expect(placeAfterFix(konya, northOfKonya(9), ZONE)).toBe(konya);
});

test('a move of 11 km makes a new place', () => {
  expect(placeAfterFix(konya, northOfKonya(11), ZONE).position.lat).toBe(northOfKonya(11).lat);
});

test('a fix never replaces a chosen city', () => {
  const chosen = placeOfCity(MEDINA, ZONE);
  expect(placeAfterFix(chosen, northOfKonya(0), ZONE)).toBe(chosen);
});
