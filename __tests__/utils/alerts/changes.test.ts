import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { TEST_ALERT_ID } from '../../../utils/alerts/alert';
import { changesToMatch } from '../../../utils/alerts/changes';

const NOW = Date.parse('2027-02-02T10:00Z');
const NOTHING = { cancel: [], issue: [] };

const dueIn = (ms, id = 'dhuhr') => ({ id, at: NOW + ms });

test('a planned alert is issued again although it is pending', () => {
  const alert = dueIn(HOUR_MS);
  expect(changesToMatch([alert], [alert], NOW)).toEqual({ cancel: [], issue: [alert] });
});

test('only an alert that has left the plan is cancelled', () => {
  const kept = dueIn(HOUR_MS);
  const { cancel } = changesToMatch([kept], [kept, dueIn(10 * SECOND_MS, 'sunrise')], NOW);
  expect(cancel).toEqual(['sunrise']);
});

test('an alert that is a second from ringing is not touched', () => {
  const alert = dueIn(SECOND_MS);
  expect(changesToMatch([alert], [alert], NOW)).toEqual(NOTHING);
});

test('an alert that has just fallen due is left for the system to show', () => {
  expect(changesToMatch([], [dueIn(-SECOND_MS)], NOW)).toEqual(NOTHING);
});

test('an alert that is still listed six minutes after its time is cancelled', () => {
  expect(changesToMatch([], [dueIn(-6 * MINUTE_MS)], NOW).cancel).toEqual(['dhuhr']);
});

test("the old city's alert is replaced even as it is about to ring", () => {
  const here = dueIn(HOUR_MS);
  expect(changesToMatch([here], [dueIn(SECOND_MS)], NOW).issue).toEqual([here]);
});

test('a test alert that is on its way survives a new plan', () => {
  expect(changesToMatch([], [dueIn(9 * SECOND_MS, TEST_ALERT_ID)], NOW)).toEqual(NOTHING);
});
