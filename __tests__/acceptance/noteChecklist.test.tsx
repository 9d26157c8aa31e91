import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, pass, tap, type } from '../support/app';
import { bodiesOnDisk } from '../support/notes';
import { handovers } from '../support/phone';
import { redrawnBy } from '../support/redrawn';

let phone;
beforeEach(async () => {
  phone = await openApp({ path: 'notes' });
});

test('a starter that is only looked at creates nothing', async () => {
  await tap('Umre çantası');
  expect(screen.getAllByRole('checkbox')).toHaveLength(12);
  await tap('Geri');
  expect(bodiesOnDisk(phone.disk)).toEqual([]);
});

test("a checklist's card counts what is ticked", async () => {
  await tap('Umre çantası');
  for (const item of [/^Pasaport/, /^Aşı/, /^İlaçlar/]) await tap(item, 'checkbox');
  await tap('Bitti');
  expect(screen.getByText('3 / 12')).toBeVisible();
});

test('only the starters not yet used stay on offer', async () => {
  await tap('Yol günlüğü');
  await type('Notunuz', 'Bugün vardık.');
  await tap('Bitti');
  expect(screen.getByLabelText('Umre çantası')).toBeVisible();
  expect(screen.queryByLabelText('Yol günlüğü')).toBeNull();
});

describe('a note turned into a checklist', () => {
  beforeEach(async () => {
    await tap('Yeni not');
    await type('Notunuz', 'Hurma\n\nTesbih');
    await tap('Liste', 'switch');
  });

  test('has an item for each line with words', () => {
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('takes a new item at its end', async () => {
    await tap('Madde ekle');
    await type('3. madde', 'Seccade');
    expect(bodiesOnDisk(phone.disk)).toEqual(['Hurma\nTesbih\nSeccade']);
  });

  test('starts the next item at the return key', async () => {
    fireEvent(screen.getByLabelText('1. madde'), 'submitEditing');
    await pass();
    await type('2. madde', 'Zemzem');
    expect(bodiesOnDisk(phone.disk)).toEqual(['Hurma\nZemzem\nTesbih']);
  });

  test('keeps a tick while its item is edited', async () => {
    await tap('Hurma', 'checkbox');
    await type('1. madde', 'Hurma 3 kg');
    expect(screen.getByRole('checkbox', { name: 'Hurma 3 kg' })).toBeChecked();
  });

  test('removes an item after asking', async () => {
    await tap('1. maddeyi sil');
    await tap('Maddeyi sil');
    expect(bodiesOnDisk(phone.disk)).toEqual(['Tesbih']);
  });

  test('keeps its ticks through plain text and back', async () => {
    await tap('Tesbih', 'checkbox');
    await tap('Liste', 'switch');
    await tap('Liste', 'switch');
    expect(screen.getByRole('checkbox', { name: 'Tesbih' })).toBeChecked();
  });

  test('is shared with its boxes', async () => {
    await tap('Hurma', 'checkbox');
    await tap('Paylaş');
    expect(handovers(phone)).toEqual([{ to: 'share', text: '☑ Hurma\n☐ Tesbih' }]);
  });

  test('renders only the item that is typed in', async () => {
    const redrawn = await redrawnBy(() => type('1. madde', 'Hurma 3 kg'));
    const names = redrawn.map(({ props }) => props['aria-label']);
    expect(names).toContain('1. madde');
    expect(names).not.toContain('2. madde');
  });
});
