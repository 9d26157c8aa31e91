import fc from 'fast-check';
import { KAABA } from '../../../constants/holySites';
import { SPOTS } from '../../../dev/spots';
import { turnBetween } from '../../../utils/geo/angles';
import { distanceKm, initialBearing } from '../../../utils/geo/coordinates';
import { qiblaFrom } from '../../../utils/qibla/qibla';

test.each([
  ['İstanbul', 151.63, SPOTS.istanbul],
  ['Medina', 176.29, SPOTS.medina],
  ['New York', 58.48, { lat: 40.714, lon: -74.006 }],
  ['Cape Town', 23.35, { lat: -33.926, lon: 18.423 }],
])('the qibla in %s is %d°', (_, bearing, position) => {
  expect(qiblaFrom({ ...position, accuracyM: 15 }).bearing).toBeCloseTo(bearing, 2);
});

test.each([
  ['medina', 20_000, 'known'],
  ['jeddahAirport', 20_000, 'vague'],
  ['mecca', 150, 'known'],
  ['mecca', 250, 'vague'],
  ['kaaba', 15, 'beside'],
  ['kaaba', 3000, 'vague'],
])('at %s, give or take %d m, the qibla is %s', (spot, accuracyM, kind) => {
  expect(qiblaFrom({ ...SPOTS[spot], accuracyM }).kind).toBe(kind);
});

test('a perfect fix on the Kaaba itself has no bearing', () => {
  expect(qiblaFrom({ ...KAABA, accuracyM: 0 })).toEqual({ kind: 'beside', km: 0 });
});

test('a rough position opposite the Kaaba on the globe has no bearing', () => {
  expect(qiblaFrom({ lat: -21.68, lon: -140.62, accuracyM: 20_000 }).kind).toBe('vague');
});

test('a bearing is never over 10° from the one where the pilgrim really stands', () => {
  const offset = fc.integer({ min: -300, max: 300 });
  fc.assert(
    fc.property(offset, offset, offset, offset, (north, east, northError, eastError) => {
      const fix = { lat: KAABA.lat + north / 1e3, lon: KAABA.lon + east / 1e3 };
      const truth = { lat: fix.lat + northError / 1e4, lon: fix.lon + eastError / 1e4 };
      const qibla = qiblaFrom({ ...fix, accuracyM: distanceKm(fix, truth) * 1000 });
      fc.pre(qibla.kind === 'known');
      expect(Math.abs(turnBetween(qibla.bearing, initialBearing(truth, KAABA)))).toBeLessThan(10.1);
    }),
    { seed: 1448, numRuns: 500 },
  );
});
