import { expect } from './preview';

/** From the list and back to it. */
export async function writeNote({ app, t }, { title = '', body, pinned = false }) {
  await app.tap(t('notes.new'));
  await app.type(t('notes.title'), title);
  await app.type(t('notes.body'), body);
  if (pinned) await app.tap(t('notes.pin'), 'switch');
  await app.tap(t('notes.done'));
  await expect(app.control(t('notes.shareAll'))).toBeVisible();
}

/** A few days of a pilgrim's notes. */
export async function fillNotebook(tools) {
  await tools.app.leaveAndReturn({ now: '2027-01-29T15:00+03:00' });
  await writeNote(tools, {
    title: 'İlaç saatleri',
    body: 'Sabah tansiyon ilacı, akşam yemeğinden sonra şeker ilacı.',
  });
  await tools.app.leaveAndReturn({ now: '2027-02-01T21:40+03:00' });
  await writeNote(tools, {
    title: 'Buluşma yeri',
    body: 'Yatsıdan sonra 79 numaralı kapının önünde.',
  });
  await tools.app.leaveAndReturn({ now: '2027-02-02T09:12+03:00' });
  await writeNote(tools, {
    title: 'Dua isteyenler',
    body: 'Annem için şifa, komşularımıza selam, torunların sınavı için kolaylık.',
    pinned: true,
  });
}

/** From the list, into the packing list with its first three items ticked. */
export async function startPacking({ app, t }) {
  await app.tap(t('notes.starters.packing'));
  for (const item of t('notes.packingList', { returnObjects: true }).slice(0, 3)) {
    await app.tap(item, 'checkbox');
  }
  await expect(app.text(t('notes.status.saved'))).toBeVisible();
}
