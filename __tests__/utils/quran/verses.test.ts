import { createHash } from 'node:crypto';
import { allSurahs } from '../../../utils/quran/surahs';
import {
  loadVerses,
  meaningRange,
  quoteVerse,
  withMeaningRuns,
  withPauseMarksHeld,
} from '../../../utils/quran/verses';

const everyVerse = allSurahs().flatMap(({ number }) => loadVerses(number));
const runsOf = (...meanings) =>
  withMeaningRuns(meanings.map((tr, index) => ({ number: index + 1, arabic: 'نص', tr })));

test("the Arabic is Tanzil's Uthmani text 1.1, byte for byte", () => {
  const text = everyVerse.map((verse) => verse.arabic).join('\n');
  expect(createHash('sha256').update(text).digest('hex')).toBe(
    '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66',
  );
});

test('each of the 114 surahs has its verses, numbered from 1', () => {
  expect(allSurahs()).toHaveLength(114);
  for (const { number, verseCount } of allSurahs()) {
    const numbers = Array.from({ length: verseCount }, (_, index) => index + 1);
    expect(loadVerses(number).map((verse) => verse.number)).toEqual(numbers);
  }
});

test('all 6,236 verses have a meaning', () => {
  expect(everyVerse.filter((verse) => verse.tr.trim())).toHaveLength(6236);
});

test('only neighbours with the same meaning form a run', () => {
  expect(runsOf('a', 'b', 'b', 'b', 'a').map(meaningRange)).toEqual([
    null,
    '2-4',
    '2-4',
    '2-4',
    null,
  ]);
});

test('a quoted meaning says which verses it renders', () => {
  expect(runsOf('a', 'a', 'b').map(quoteVerse)).toEqual([
    'نص\n\n(1-2) a',
    'نص\n\n(1-2) a',
    'نص\n\nb',
  ]);
});

test('holding the pause marks changes only the spaces that they stand on', () => {
  const { arabic } = loadVerses(2)[1];
  const pieces = withPauseMarksHeld(arabic).split('\u00a0');
  expect(pieces).toHaveLength(3);
  expect(pieces.join(' ')).toBe(arabic);
});
