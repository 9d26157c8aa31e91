import { fillNotebook, startPacking, writeNote } from '../support/notes';
import { scene } from '../support/scene';

const TWO_SCRIPTS =
  'Rükn-i Yemânî ile Hacerülesved arasında:\n\nرَبَّنَا آتِنَا فِي الدُّنْيَا حَسَنَةً\n\nHer şavtta okunacak.';

scene('notes-empty', { path: 'notes' }, ({ app, t }) => app.text(t('notes.empty.title')).waitFor());

scene('notes-list', { path: 'notes' }, async (tools) => {
  await fillNotebook(tools);
  await startPacking(tools);
  await tools.app.tap(tools.t('notes.done'));
});

scene('notes-no-match', { path: 'notes' }, async (tools) => {
  await writeNote(tools, { body: 'Kapı 79' });
  await tools.app.type(tools.t('notes.search'), 'zemzem');
});

scene('note-text', { path: 'notes/new' }, async ({ app, t }) => {
  await app.type(t('notes.title'), 'Tavaf duası');
  await app.type(t('notes.body'), TWO_SCRIPTS);
  await app.text(t('notes.status.saved')).waitFor();
});

scene('note-checklist', { path: 'notes' }, startPacking);

scene('note-too-long', { path: 'notes/new' }, async ({ app, t }) => {
  await app.type(t('notes.body'), 'Lebbeyk Allahümme lebbeyk. '.repeat(400));
  await app.text(t('notes.status.saved')).waitFor();
});

scene('note-not-saved', { path: 'notes/new' }, async ({ app, page, t }) => {
  await app.control(t('notes.body'), 'textbox').waitFor();
  // The preview's SQLite runs in a worker, so this is its full disk.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
  });
  await app.type(t('notes.body'), 'Otobüs sabah 08:30, 14 numara.');
  await app.control(t('common.retry')).waitFor();
});
