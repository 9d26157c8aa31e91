import { screen } from '@testing-library/react-native';
import { openApp, tap } from '../support/app';
import { tapCounter, TAWAF_PATH } from '../support/counter';
import { redrawnBy } from '../support/redrawn';

const SLIP = /^Art arda iki şavt sayıldı/;

let phone;
beforeEach(async () => {
  phone = await openApp({ path: TAWAF_PATH });
});

test('each counted tap is felt, and the seventh differently', async () => {
  phone.services.haptics.felt.length = 0;
  await tapCounter(8);
  expect(phone.services.haptics.felt).toEqual([...Array(6).fill('tap'), 'success']);
});

test('the screen stays awake until the pilgrim leaves the counter', async () => {
  expect(phone.services.device.isKeptAwake()).toBe(true);
  await tap('Geri');
  expect(phone.services.device.isKeptAwake()).toBe(false);
});

test('two taps within seconds both count, and point to Undo until it is used', async () => {
  await tapCounter(2, 1000);
  expect(screen.getByText('3. şavttasınız.')).toBeVisible();
  expect(screen.getByText(SLIP)).toBeVisible();

  await tap('Geri al');
  expect(screen.getByText('2. şavttasınız.')).toBeVisible();
  expect(screen.queryByText(SLIP)).toBeNull();
});

test('taps a round apart raise no doubt', async () => {
  await tapCounter(2);
  expect(screen.queryByText(SLIP)).toBeNull();
});

test('undoing the seventh round opens the step again', async () => {
  await tapCounter(7);
  await tap('Geri al');
  expect(screen.getByText('7. şavttasınız.')).toBeVisible();
  expect(screen.queryByText('Tamamlandı')).toBeNull();
});

test.each([
  ['Vazgeç', '3. şavttasınız.'],
  ['Evet, sıfırla', '1. şavttasınız.'],
])('answering "%s" to a reset leaves "%s"', async (answer, round) => {
  await tapCounter(2);
  await tap('Sıfırla');
  await tap(answer);
  expect(screen.getByText(round)).toBeVisible();
});

test.each([
  ['Saymaya devam et', 'Umre tavafı'],
  ['Evet, yedisi de bitti', 'Tavaf namazı'],
])('marking done below seven asks first, and "%s" leads to %s', async (answer, title) => {
  await tapCounter(2);
  await tap('Tamamladım');
  expect(screen.getByText(/^Sayaç 2 şavt gösteriyor/)).toBeVisible();
  await tap(answer);
  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});

test('a full disk is shown, and counting goes on', async () => {
  phone.disk.failWrites = true;
  await tapCounter(2);
  expect(screen.getByText('3. şavttasınız.')).toBeVisible();
  expect(screen.getByText(/telefona kaydedilemiyor/)).toBeVisible();
});

test('a tap in mid-tawaf renders the counter and none of the text under it', async () => {
  await tapCounter(1);
  const redrawn = (await redrawnBy(() => tapCounter(1, 0))).map((view) => view.props.children);
  expect(redrawn).toContain('3. şavttasınız.');
  expect(redrawn).not.toContain('Bismillâhi Allâhü ekber');
});
