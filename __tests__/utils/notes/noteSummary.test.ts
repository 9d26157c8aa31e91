import { notePreview, noteProgress } from '../../../utils/notes/noteSummary';
import { aNote } from '../../support/notes';

const gifts = aNote({ title: 'Hediye', body: '✓ Hurma\n\nTesbih\nSeccade', isChecklist: true });

test('a preview is the first two paragraphs with words', () => {
  expect(notePreview(aNote({ title: 'Not', body: '\nbir\n\niki\nüç' }), '')).toEqual([
    'bir',
    'iki',
  ]);
});

test("a checklist's preview begins with what is still to do", () => {
  expect(notePreview(gifts, '')).toEqual(['Tesbih · Seccade · Hurma']);
});

test('in a search, the preview begins just before what was found', () => {
  const note = aNote({ title: 'Günlük', body: 'ilk gün\n1 2 3 4 5 6 7 Uhud 8' });
  expect(notePreview(note, 'uhud')).toEqual(['… 3 4 5 6 7 Uhud 8']);
});

test('blank items are not counted', () => {
  expect(noteProgress(gifts)).toBe('1 / 3');
});

test('a plain note has no count', () => {
  expect(noteProgress({ ...gifts, isChecklist: false })).toBeNull();
});
