import { screen } from '@testing-library/react-native';
import { leaveAndReturn, openApp, tap } from '../support/app';

const tableRows = () => screen.getAllByLabelText(/: İmsak .*, Yatsı /);

let phone;
beforeEach(async () => {
  phone = await openApp({ path: 'times' });
});

test("an arrow shows the next day's times", async () => {
  await tap('Sonraki gün');
  expect(screen.getByText('3 Şubat Çarşamba')).toBeVisible();
  expect(screen.getByText('18:29')).toBeVisible();
});

test('"Bugün" comes back to today', async () => {
  await tap('Önceki gün');
  await tap('Bugün');
  expect(screen.getByText('2 Şubat Salı')).toBeVisible();
});

test('a day that was stepped to gives way to today overnight', async () => {
  await tap('Önceki gün');
  await leaveAndReturn(phone, { now: '2027-02-05T09:00+03:00' });
  expect(screen.getByText('5 Şubat Cuma')).toBeVisible();
});

test('the week has seven rows', async () => {
  await tap('Hafta', 'radio');
  expect(tableRows()).toHaveLength(7);
});

test('the next month has a row for each of its days', async () => {
  await tap('Ay', 'radio');
  await tap('Sonraki ay');
  expect(tableRows()).toHaveLength(31);
});
