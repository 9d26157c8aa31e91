import { screen } from '@testing-library/react-native';
import { followLink, launch, openApp, pass, restart, tap, turnKnobs, type } from '../support/app';
import { bodiesOnDisk, notesOnDisk } from '../support/notes';

let phone;
beforeEach(async () => {
  phone = await openApp({ path: 'notes' });
  await tap('Yeni not');
});

describe('on a slow disk', () => {
  beforeEach(() => {
    phone.disk.delayMs = 2000;
  });

  test('going back 50 ms after typing keeps all of it, in one note', async () => {
    for (const text of ['K', 'Kapı', 'Kapı 79']) await type('Notunuz', text);
    await pass(50);
    await tap('Geri');
    expect(screen.getByText('Kapı 79')).toBeVisible();
    await pass(10_000);
    expect(bodiesOnDisk(phone.disk)).toEqual(['Kapı 79']);
  });

  test('"saved" is shown only once the text is on the disk', async () => {
    await type('Notunuz', 'Kapı 79');
    await pass(1900);
    expect(screen.getByText('Kaydediliyor…')).toBeVisible();
    await pass(100);
    await pass(1000);
    expect(screen.getByText('Kaydedildi')).toBeVisible();
  });

  test('a write that fails after the editor has closed is retried from the list', async () => {
    await type('Notunuz', 'Kapı 79');
    await tap('Geri');
    phone.disk.failWrites = true;
    await pass(10_000);
    phone.disk.failWrites = false;
    await tap('Tekrar dene');
    await pass(2000);
    expect(bodiesOnDisk(phone.disk)).toEqual(['Kapı 79']);
  });
});

test('what was typed is there after the app is killed in the background', async () => {
  await type('Notunuz', 'Oda 1214');
  await turnKnobs(phone, { active: false });
  screen.unmount();
  phone.world.setState({ active: true });
  await followLink(await launch(phone), 'notes');
  expect(screen.getByText('Oda 1214')).toBeVisible();
});

test('going to the background before a note has loaded leaves it unchanged', async () => {
  await type('Notunuz', 'Oda 1214');
  const before = notesOnDisk(phone.disk);
  await restart(phone);
  phone.disk.delayMs = 2000;
  await followLink(phone, `notes/${before[0].id}`);
  await turnKnobs(phone, { active: false });
  await pass(10_000);
  expect(notesOnDisk(phone.disk)).toEqual(before);
  expect(screen.getByLabelText('Notunuz')).toHaveDisplayValue('Oda 1214');
});

describe('on a full disk', () => {
  beforeEach(async () => {
    phone.disk.failWrites = true;
    await type('Notunuz', 'Kapı 79');
  });

  test('the text stays on screen, and the failure is shown', () => {
    expect(screen.getByLabelText('Notunuz')).toHaveDisplayValue('Kapı 79');
    expect(screen.getByRole('alert')).toHaveTextContent('Kaydedilemedi');
  });

  test('Retry saves once there is room', async () => {
    phone.disk.failWrites = false;
    await tap('Tekrar dene');
    expect(screen.getByText('Kaydedildi')).toBeVisible();
    expect(bodiesOnDisk(phone.disk)).toEqual(['Kapı 79']);
  });

  test('coming back from making room saves with no tap', async () => {
    await turnKnobs(phone, { active: false });
    phone.disk.failWrites = false;
    await turnKnobs(phone, { active: true });
    expect(bodiesOnDisk(phone.disk)).toEqual(['Kapı 79']);
  });

  test('leaving asks first', async () => {
    await tap('Geri');
    await tap('Vazgeç');
    expect(screen.getByLabelText('Notunuz')).toHaveDisplayValue('Kapı 79');
  });

  test('after leaving anyway, the list has the text and a warning', async () => {
    await tap('Geri');
    await tap('Yine de çık');
    expect(screen.getByText('Kapı 79')).toBeVisible();
    expect(screen.getByText(/^Son yazdıklarınız kaydedilemedi/)).toBeVisible();
  });
});

describe('at the limits', () => {
  test('a count appears only near the limit', async () => {
    await type('Notunuz', 'a'.repeat(8999));
    expect(screen.queryByText(/10\.000/)).toBeNull();
    await type('Notunuz', 'a'.repeat(9000));
    expect(screen.getByText('9.000 / 10.000')).toBeVisible();
  });

  test('a key too many is refused, with the reason', async () => {
    await type('Başlık', 'a'.repeat(99));
    await type('Başlık', `${'a'.repeat(99)}🕋`);
    expect(screen.getByLabelText('Başlık')).toHaveDisplayValue('a'.repeat(99));
    expect(screen.getByText('Başlık en fazla 100 karakter olabilir.')).toBeVisible();
  });

  test('the rest of a paste that is too long can be kept in a second note', async () => {
    await type('Notunuz', `${'a'.repeat(10_000)}son söz`);
    expect(screen.getByText(/Sığmayan 7 karakter/)).toBeVisible();
    await tap('Yeni nota kaydet');
    expect(bodiesOnDisk(phone.disk)).toEqual(['a'.repeat(10_000), 'son söz']);
  });
});
