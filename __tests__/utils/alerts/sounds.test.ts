import { PRAYERS } from '../../../constants/prayers';
import { soundOf, soundsFor } from '../../../utils/alerts/sounds';
import { choice, WITH_ADHANS, WITHOUT_ADHANS } from '../../support/alertPlan';

const idOf = (prayer, change = {}, media = WITH_ADHANS) =>
  soundOf(prayer, choice(change), media).id;

test('by default İmsak has the morning adhan, Güneş a chime and the rest an adhan', () => {
  expect(PRAYERS.map((prayer) => idOf(prayer))).toEqual([
    'adhan_morning',
    'chime',
    ...Array(4).fill('adhan_mecca'),
  ]);
});

test('İmsak has an ordinary adhan when the build has no morning one', () => {
  const adhans = WITH_ADHANS.adhans.filter(({ morning }) => !morning);
  expect(idOf('imsak', {}, { ...WITH_ADHANS, adhans })).toBe('adhan_mecca');
});

test('a build with no adhans rings a chime', () => {
  expect(idOf('dhuhr', {}, WITHOUT_ADHANS)).toBe('chime');
});

test('an alert with an offset defaults to a chime', () => {
  expect(idOf('maghrib', { offsetMin: 15 })).toBe('chime');
});

test("the pilgrim's own pick holds with an offset too", () => {
  expect(idOf('dhuhr', { offsetMin: 15, soundId: 'adhan_medina' })).toBe('adhan_medina');
});

test('a saved sound that is no longer bundled falls back to the default', () => {
  expect(idOf('dhuhr', { soundId: 'adhan_withdrawn' })).toBe('adhan_mecca');
});

test('Öğle is offered every sound but the morning adhan', () => {
  const ids = soundsFor('dhuhr', WITH_ADHANS).map(({ id }) => id);
  expect(ids).toEqual(['adhan_mecca', 'adhan_medina', 'chime', 'phone', 'silent']);
});
