import { earthField } from '../../../utils/compass/earthField';

const ISTANBUL = { lat: 41.01, lon: 28.98 };
const MID_JANUARY = Date.parse('2027-01-15');

test.each([
  ['İstanbul', 6.09, ISTANBUL],
  ['Medina', 3.86, { lat: 24.469, lon: 39.614 }],
  ['New York', -12.45, { lat: 40.714, lon: -74.006 }],
  ['Cape Town', -26.87, { lat: -33.926, lon: 18.423 }],
])('the declination in %s is %d°', (_, declination, position) => {
  expect(earthField(position, MID_JANUARY).declination).toBeCloseTo(declination, 2);
});

test("the field's parts are NOAA's test values, in microtesla", () => {
  const field = earthField({ lat: 0, lon: 120 }, Date.parse('2025-01-01'));
  expect(field.horizontal).toBeCloseTo(39.678, 2);
  expect(field.vertical).toBeCloseTo(-10.58, 2);
});

test.each([
  ['2045-06-01', '2029-12-31'],
  ['1970-01-01', '2025-01-01'],
])('%s lies outside the model, so it takes the field of %s', (date, nearest) => {
  expect(earthField(ISTANBUL, Date.parse(date))).toEqual(earthField(ISTANBUL, Date.parse(nearest)));
});
