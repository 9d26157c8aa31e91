import { friendlyDate } from '../../../utils/notes/friendlyDate';
import { namedZone } from '../../../utils/time/zone';

const inMecca = { today: '2027-02-10', zone: namedZone('Asia/Riyadh'), language: 'tr' };

test.each([
  ['2027-02-10T00:05+03:00', 'Bugün 00:05'],
  ['2027-02-09T23:55+03:00', 'Dün 23:55'],
  ['2027-02-06T12:00+03:00', '6 Şubat'],
  ['2026-12-31T12:00+03:00', '31 Aralık 2026'],
])('on 10 February 2027, an edit at %s reads "%s"', (edited, words) => {
  expect(friendlyDate(Date.parse(edited), inMecca)).toBe(words);
});
