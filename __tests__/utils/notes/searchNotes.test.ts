import { searchNotes } from '../../../utils/notes/searchNotes';
import { aNote } from '../../support/notes';

const BODIES = [
  'İlaç',
  'Iğdır',
  'İstanbul',
  'Âl-i İmrân',
  "Kur'an",
  'رَبَّنَا آتِنَا',
  'oda ١٢١٤',
  '%50',
  'a_b',
  '<b>"x"</b>',
  '(.*)',
];
const notes = BODIES.map((body) => aNote({ body }));

test.each([
  ['ilac', 'İlaç'],
  ['igdir', 'Iğdır'],
  ['ISTANBUL', 'İstanbul'],
  ['ali imran', 'Âl-i İmrân'],
  ['kuran', "Kur'an"],
  ['kur’an', "Kur'an"],
  ['ربنا', 'رَبَّنَا آتِنَا'],
  ['1214', 'oda ١٢١٤'],
  ["'", "Kur'an"],
  ['%', '%50'],
  ['_', 'a_b'],
  ['<b>"', '<b>"x"</b>'],
  ['.*', '(.*)'],
])('%s finds only %s', (query, body) => {
  expect(searchNotes(notes, query)).toMatchObject([{ body }]);
});

test('every word must be there, in the title or the body, in any order', () => {
  const both = aNote({ title: 'İlaç', body: 'sabah' });
  expect(searchNotes([both, aNote({ body: 'sabah' })], ' sabah  ilac ')).toEqual([both]);
});

test('an edited note is found by its new words', () => {
  const note = aNote({ body: 'hurma' });
  searchNotes([note], 'hurma');
  expect(searchNotes([{ ...note, body: 'tesbih' }], 'tesbih')).toHaveLength(1);
});
