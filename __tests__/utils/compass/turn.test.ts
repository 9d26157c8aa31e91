import { isWorthSaying, turnToward } from '../../../utils/compass/turn';

function waysThrough(headings) {
  let turn = null;
  return headings.map((heading) => (turn = turnToward(100, heading, turn)).way);
}

test('the turn goes the short way round north', () => {
  expect(turnToward(10, 350, null)).toEqual({ way: 'right', degrees: 20 });
  expect(turnToward(350, 10, null)).toEqual({ way: 'left', degrees: 20 });
});

test('alignment begins within 3°', () => {
  expect(waysThrough([85, 96.9, 97])).toEqual(['right', 'right', 'aligned']);
});

test('a tremble across the edge keeps it aligned, and a real turn ends it', () => {
  expect(waysThrough([102.9, 103.4, 104.5, 105.1])).toEqual([
    'aligned',
    'aligned',
    'aligned',
    'left',
  ]);
});

test('a tremble between two whole degrees does not change the words', () => {
  const shown = turnToward(100, 72.4, null);
  expect(turnToward(100, 72.6, shown)).toBe(shown);
});

test.each([
  [{ way: 'right', degrees: 30 }, false],
  [{ way: 'right', degrees: 25 }, true],
  [{ way: 'left', degrees: 40 }, true],
])('after "40° right", whether %j is worth saying is %s', (turn, worth) => {
  expect(isWorthSaying(turn, { way: 'right', degrees: 40 })).toBe(worth);
});
