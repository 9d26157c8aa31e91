import { areaAround } from '../../../utils/geo/mapArea';

test('a single point gets a few streets around it', () => {
  expect(areaAround([{ lat: 21, lon: 39 }])).toEqual({
    lat: 21,
    lon: 39,
    latSpan: 0.006,
    lonSpan: 0.006,
  });
});

test('a route is shown whole, with room at the edges', () => {
  const route = [
    { lat: 21, lon: 39 },
    { lat: 23, lon: 39.5 },
    { lat: 22, lon: 40 },
  ];
  expect(areaAround(route)).toEqual({ lat: 22, lon: 39.5, latSpan: 3, lonSpan: 1.5 });
});
