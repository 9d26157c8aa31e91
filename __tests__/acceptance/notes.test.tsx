import { screen } from '@testing-library/react-native';
import { openApp, pass, restart, tap, type } from '../support/app';
import { notesOnDisk } from '../support/notes';
import { handovers } from '../support/phone';
import { redrawnBy } from '../support/redrawn';

const EMPTY = 'Henüz notunuz yok';
const HOSTILE = `'); DROP TABLE notes; -- <b>"100%"</b> a_b {{heading}} $t(common.back)`;

let phone;
beforeEach(async () => {
  phone = await openApp({ path: 'notes' });
});

async function write(title, body = '') {
  await tap('Yeni not');
  await type('Başlık', title);
  await type('Notunuz', body);
  await tap('Geri');
  await pass(1000);
}

const cards = () =>
  screen
    .queryAllByRole('button', { name: /, Bugün \d\d:\d\d$/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);

test('a note is created, renamed and deleted, and the list returns to empty', async () => {
  await write('Buluşma', '79 numaralı kapı');
  await tap(/^Buluşma,/);
  await type('Başlık', 'Buluşma yeri');
  await tap('Geri');
  expect(cards()).toEqual(['Buluşma yeri']);

  await tap(/^Buluşma yeri,/);
  await tap('Sil');
  await tap('Notu sil');
  expect(screen.getByText(EMPTY)).toBeVisible();
  expect(notesOnDisk(phone.disk)).toEqual([]);
});

test('declining to delete keeps the note', async () => {
  await write('İlaç');
  await tap(/^İlaç,/);
  await tap('Sil');
  await tap('Vazgeç');
  expect(notesOnDisk(phone.disk)).toMatchObject([{ title: 'İlaç' }]);
});

test('a note with only spaces is not kept', async () => {
  await write(' ', '\n ');
  expect(screen.getByText(EMPTY)).toBeVisible();
  expect(notesOnDisk(phone.disk)).toEqual([]);
});

test('a note with no title is listed by its first line', async () => {
  await write('', 'Kapı 79\nYatsıdan sonra');
  expect(screen.getByLabelText('Kapı 79, Yatsıdan sonra, Bugün 10:00')).toBeVisible();
});

test('a pinned note comes before later edits, after a restart too', async () => {
  for (const title of ['Bir', 'İki', 'Üç']) await write(title);
  await tap(/^Bir,/);
  await tap('Sabitle', 'switch');
  await restart(phone);
  await tap('Notlar');
  expect(cards()).toEqual(['Bir', 'Üç', 'İki']);
});

test('a search narrows the list', async () => {
  await write('İlaç saatleri');
  await write('Hediyeler');
  await type('Notlarda ara', 'ilac');
  expect(cards()).toEqual(['İlaç saatleri']);
});

test('a search that finds nothing says so', async () => {
  await write('Hediyeler');
  await type('Notlarda ara', 'zemzem');
  expect(screen.getByText(/^Sonuç bulunamadı/)).toBeVisible();
});

test('SQL, HTML and placeholders in a note come back as they were typed', async () => {
  await write(HOSTILE);
  await restart(phone);
  await tap('Notlar');
  await type('Notlarda ara', HOSTILE);
  await tap(/DROP TABLE/);
  await tap('Sil');
  expect(screen.getByText(HOSTILE, { exact: false })).toBeVisible();
});

test('all notes are shared as one text', async () => {
  await write('Kapı', '79');
  await write('Oda', '1214');
  await tap('Tüm notları paylaş');
  expect(handovers(phone)).toEqual([{ to: 'share', text: 'Oda\n1214\n\n———\n\nKapı\n79' }]);
});

test('the editor shares its own note alone', async () => {
  await write('Kapı', '79');
  await write('Oda', '1214');
  await tap(/^Kapı,/);
  await tap('Paylaş');
  expect(handovers(phone)).toEqual([{ to: 'share', text: 'Kapı\n79' }]);
});

test('a share that the phone refuses is reported', async () => {
  await write('Kapı', '79');
  jest.spyOn(phone.services.links, 'share').mockRejectedValue(new Error('too large'));
  await tap('Tüm notları paylaş');
  expect(screen.getByText(/^Paylaşılamadı/)).toBeVisible();
});

test('notes that cannot be read are not shown as an empty list', async () => {
  await restart(phone);
  phone.disk.sqlite.exec('ALTER TABLE notes RENAME TO away');
  await tap('Notlar');
  expect(screen.getByText(/^Notlarınız açılamadı/)).toBeVisible();
  expect(screen.queryByText(EMPTY)).toBeNull();
});

test('an Arabic paragraph on a card runs right to left, beside a Turkish one', async () => {
  await write('Dua', 'رَبَّنَا آتِنَا\nRabbimiz, bize ver');
  expect(screen.getByText('رَبَّنَا آتِنَا')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('Rabbimiz, bize ver')).not.toHaveStyle({ writingDirection: 'rtl' });
});

test('typing in the editor does not render the list', async () => {
  await write('Kapı', '7');
  await tap(/^Kapı,/);
  const redrawn = await redrawnBy(() => type('Notunuz', '79'));
  const names = redrawn.map(({ props }) => props.accessibilityLabel ?? props['aria-label']).join();
  expect(names).toMatch('Notunuz');
  expect(names).not.toMatch(/Kapı,|Notlarda ara|Yeni not/);
});
