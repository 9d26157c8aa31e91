import { readOptions } from '../../scripts/timetable/options';
import { timetableCsv } from '../../scripts/timetable/timetableCsv';

const ISTANBUL = { at: '41.01,28.98', zone: 'Europe/Istanbul', from: '2026-01-01', days: '2' };

function run(changes = {}) {
  const args = Object.entries({ ...ISTANBUL, ...changes }).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return timetableCsv(readOptions(args));
}

test('it prints a header and Diyanet’s row for each day', () => {
  expect(run().split('\n')).toEqual([
    'date,imsak,sunrise,dhuhr,asr,maghrib,isha',
    '2026-01-01,06:50,08:22,13:12,15:32,17:53,19:19',
    '2026-01-02,06:50,08:22,13:13,15:33,17:54,19:20',
  ]);
});

test('a position pasted from a maps app, with its space, works like the clean form', () => {
  expect(run({ at: ' 41.01, 28.98 ' })).toBe(run());
});

test('a chosen method and Asr change the times', () => {
  expect(run({ method: 'muslimWorldLeague', asr: 'hanafi' })).toContain('08:29,13:09,16:06,17:46');
});

test.each([
  [{ at: '41,01,28,98' }, 'with decimal points, not commas'],
  [{ at: '41.01' }, '--at must be latitude,longitude'],
  [{ at: '141,28' }, '--at needs a latitude from -90 to 90'],
  [{ at: '41,228' }, '--at needs a longitude from -180 to 180'],
  [{ zone: 'Istanbul' }, '--zone must be a time zone'],
  [{ from: '2027-02-30' }, '--from must be a real date'],
  [{ from: '01.02.2027' }, '--from must be a real date written as 2027-02-01'],
  [{ from: '1448-09-01' }, '--from must be in the years'],
  [{ days: '0' }, '--days must be a whole number'],
  [{ days: '2.5' }, '--days must be a whole number'],
  [{ method: 'mine' }, '--method must be one of'],
])('%j is refused with the reason', (change, reason) => {
  expect(() => run(change)).toThrow(reason);
});

test('with no arguments it shows how to call it', () => {
  expect(() => readOptions([])).toThrow('Usage: npm run --silent timetable');
});
