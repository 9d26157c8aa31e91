import fc from 'fast-check';
import { fitEdit, splitIntoNotes } from '../../../utils/notes/limits';

const WHOLE = ['🕋', '🤲🏽', '🇹🇷', '👨‍👩‍👧‍👦', '❤️', '1️⃣', 'بِّ', 's\u0327'];

test('a paste into the middle is shortened, and the text after it stays', () => {
  expect(fitEdit('baş son', 'baş 12345son', 9)).toEqual({ text: 'baş 12son', overflow: '345' });
});

test.each(WHOLE)('%s is kept whole or left out whole', (character) => {
  expect(fitEdit('a', `a${character}`, character.length)).toEqual({
    text: 'a',
    overflow: character,
  });
});

test('a paste before an emoji that shares its first half splits neither', () => {
  expect(fitEdit('😀', '😁😀', 3)).toEqual({ text: '😀', overflow: '😁' });
});

test('any paste fits the limit, and every character is either kept or in the overflow', () => {
  const text = fc.array(fc.constantFrom('a', ' ', ...WHOLE)).map((parts) => parts.join(''));
  const seen = (whole) => [...new Intl.Segmenter().segment(whole)].map(({ segment }) => segment);
  fc.assert(
    fc.property(text, text, text, fc.nat(20), (head, pasted, tail, room) => {
      const limit = head.length + tail.length + room;
      const fitted = fitEdit(head + tail, head + pasted + tail, limit);
      expect(fitted.text.length).toBeLessThanOrEqual(limit);
      expect([...seen(fitted.text), ...seen(fitted.overflow)].sort()).toEqual(
        seen(head + pasted + tail).sort(),
      );
    }),
    { seed: 1448 },
  );
});

test('text too long for one note becomes several, with no emoji split', () => {
  const parts = splitIntoNotes({ title: 'Yanıt', body: `${'a'.repeat(9999)}🕋 son` });
  expect(parts).toEqual([
    { title: 'Yanıt', body: 'a'.repeat(9999) },
    { title: 'Yanıt', body: '🕋 son' },
  ]);
});

test('a title that is too long is kept whole in the body', () => {
  const title = 'a'.repeat(101);
  expect(splitIntoNotes({ title, body: 'Yanıt' })).toEqual([
    { title: 'a'.repeat(100), body: `${title}\nYanıt` },
  ]);
});
