import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readPublishedTables } from '../../scripts/accuracy/publishedTables';
import { plainAdhan, refik, score } from '../../scripts/accuracy/score';
import { missedTargets } from '../../scripts/accuracy/targets';
import { scratchFolder } from '../support/scratch';

const MEDINA = { file: 'medina.csv', group: 'hejaz', lat: 24.54, lon: 39.63, zone: 'Asia/Riyadh' };
const TABLE =
  'date,imsak,sunrise,dhuhr,asr,maghrib,isha\n2027-02-11,05:39,06:58,12:36,15:50,18:14,20:14\n';

function read(table, entry = MEDINA) {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'index.json'), JSON.stringify([entry]));
  writeFileSync(join(folder, MEDINA.file), table);
  return readPublishedTables(folder);
}

test('a Ramadan day is exact by our code and half an hour out by the plain preset', () => {
  expect(score(read(TABLE), refik)).toEqual({ times: 6, exact: 100, withinAMinute: 100, worst: 0 });
  expect(score(read(TABLE), plainAdhan).worst).toBeGreaterThanOrEqual(30);
});

test('misses are counted by their size', () => {
  const table = TABLE.replace('05:39,06:58,12:36', '05:40,06:59,12:33');
  expect(score(read(table), refik)).toEqual({
    times: 6,
    exact: 50,
    withinAMinute: 500 / 6,
    worst: 3,
  });
});

test('a table saved on Windows reads like the clean one', () => {
  expect(read(`\ufeff${TABLE.replaceAll('\n', '\r\n')},,,\r\n`)).toEqual(read(TABLE));
});

test.each([
  [
    'a bad time',
    TABLE.replace('15:50', '15.50'),
    MEDINA,
    'medina.csv: row 1 > asr: expected a time',
  ],
  ['a table with semicolons', TABLE.replaceAll(',', ';'), MEDINA, 'with commas and no quotes'],
  ['an empty table', TABLE.split('\n')[0], MEDINA, 'medina.csv: it has no rows'],
  ['a missing table', TABLE, { ...MEDINA, file: 'gone.csv' }, 'gone.csv: there is no such file'],
  [
    'an entry with no latitude',
    TABLE,
    { ...MEDINA, lat: undefined },
    'index.json: entry 1 > lat: is missing',
  ],
])('%s is reported with its place', (_fault, table, entry, message) => {
  expect(() => read(table, entry)).toThrow(message);
});

const onTarget = { times: 100, exact: 98, withinAMinute: 100, worst: 1 };

test('a score on its target passes', () => {
  expect(missedTargets('turkey', onTarget)).toEqual([]);
});

test('each target that a score misses is named', () => {
  expect(missedTargets('turkey', { ...onTarget, exact: 97.9, worst: 2 })).toEqual([
    'turkey: under 98% of the times are exact.',
    'turkey: a time is more than 1 min out.',
  ]);
});
