import { MEDINA } from '../../../utils/cities/holyCities';
import { lastKnownPosition } from '../../../utils/place/lastKnownPosition';
import { placeOfCity, placeOfFix } from '../../../utils/place/place';

const ZONE = 'Asia/Riyadh';
const IN_MECCA = { lat: 21.4135, lon: 39.8215, accuracyM: 15 };

test('a chosen city is 20 km uncertain', () => {
  expect(lastKnownPosition(placeOfCity(MEDINA, ZONE), null).accuracyM).toBe(20_000);
});

test('a saved fix may be 10 km out, since a shorter move does not renew it', () => {
  expect(lastKnownPosition(placeOfFix(IN_MECCA, ZONE), null).accuracyM).toBe(10_015);
});

test('an earlier fix comes before a chosen city, but is not taken as exact', () => {
  expect(lastKnownPosition(placeOfCity(MEDINA, ZONE), IN_MECCA)).toEqual({
    ...IN_MECCA,
    accuracyM: 10_015,
  });
});
