import { PRAYERS } from '../../../constants/prayers';
import { SPOTS } from '../../../dev/spots';
import { arefeJoining } from '../../../utils/guide/arefe';

const AREFE = '2027-05-15';
const maghribOn = (day) => ({ prayer: 'maghrib', day });

test('on Arefe, Öğle and İkindi are joined at Arafat, and Akşam and Yatsı at Müzdelife', () => {
  const joinings = PRAYERS.map((prayer) => arefeJoining({ prayer, day: AREFE }, SPOTS.arafat, 0));
  expect(joinings).toEqual([null, null, 'arafat', 'arafat', 'muzdalifah', 'muzdalifah']);
});

test.each(['2027-05-14', '2027-05-16'])('nothing is joined on %s', (day) => {
  expect(arefeJoining(maghribOn(day), SPOTS.mecca, 0)).toBeNull();
});

test('nothing is joined in Medina', () => {
  expect(arefeJoining(maghribOn(AREFE), SPOTS.medina, 0)).toBeNull();
});

test('Arefe moves with the correction for a moon sighting', () => {
  expect(arefeJoining(maghribOn('2027-05-16'), SPOTS.mecca, -1)).toBe('muzdalifah');
});
