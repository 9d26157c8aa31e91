import fc from 'fast-check';
import {
  numberedSteps,
  standingIn,
  stepAfter,
  stepAfterSkipping,
  UNTOUCHED,
  withoutRound,
  withRound,
} from '../../../utils/guide/progress';
import { havingDone, idOf, stepIn, stepsOf } from '../../support/guide';

const umrah = stepsOf('umrah');
const hajj = stepsOf('temettu');
const standingAfter = (ids, steps = umrah) => standingIn(havingDone(steps, ids), steps);

test('after any taps and undos, the count is 0 to 7 and the step is done only at 7', () => {
  const taps = fc.array(fc.constantFrom(withRound, withRound, withoutRound), { size: 'medium' });
  fc.assert(
    fc.property(taps, (rules) => {
      const { rounds, done } = rules.reduce((progress, rule) => rule(progress), UNTOUCHED);
      expect([0, 1, 2, 3, 4, 5, 6, 7]).toContain(rounds);
      expect(done).toBe(rounds === 7);
    }),
    { seed: 7 },
  );
});

test('a pilgrim who has marked nothing begins by setting out', () => {
  expect(standingAfter([])).toEqual({ begun: false, doneCount: 0, total: 8, current: umrah[0] });
});

test('a pilgrim who opened the guide only for the tawaf carries on with its prayer', () => {
  expect(idOf(standingAfter(['umrah-tawaf']).current)).toBe('tawaf-prayer');
});

test('a pilgrim carries on from the step marked last, not the furthest', () => {
  expect(idOf(standingAfter(['visit-tawaf', 'sacrifice'], hajj).current)).toBe('hajj-haircut');
});

test('a group that visited Medina first is led to ihram, not home', () => {
  expect(idOf(standingAfter(['setting-out', 'medina']).current)).toBe('preparation');
});

test('a count under way is where the pilgrim carries on', () => {
  const say = stepIn(umrah, 'umrah-say');
  expect(standingIn({ [say.key]: withRound(UNTOUCHED) }, umrah).current).toBe(say);
});

test('an Umrah is complete without its travel advice', () => {
  const standing = standingAfter(numberedSteps(umrah).map(idOf));
  expect(standing).toMatchObject({ doneCount: 8, current: undefined });
});

describe("a sa'y that was done early", () => {
  test("counts as the Hajj sa'y", () => {
    expect(standingAfter(['early-say'], hajj).doneCount).toBe(1);
  });

  test('is not asked for again after the ziyaret tavafı', () => {
    const prayer = hajj.find(({ key }) => key === 'hajj/eid/tawaf-prayer');
    expect(idOf(stepAfter({}, hajj, prayer))).toBe('hajj-say');
    expect(idOf(stepAfter(havingDone(hajj, ['early-say']), hajj, prayer))).toBe('stoning-11');
  });
});

test("skipping the early tawaf skips its prayer and its sa'y", () => {
  expect(idOf(stepAfterSkipping(hajj, stepIn(hajj, 'early-tawaf')))).toBe('mina');
});
