import { offsetToShow } from '../../../utils/layout/offsetToShow';

test.each([
  ['in view does not scroll', { y: 150, height: 50 }, 100],
  ['below comes to the foot', { y: 400, height: 50 }, 250],
  ['above comes to the top', { y: 20, height: 50 }, 20],
  ['taller than the view shows its end', { y: 100, height: 300 }, 200],
])('a band %s', (_name, band, offset) => {
  expect(offsetToShow(band, { y: 100, height: 200 })).toBe(offset);
});
