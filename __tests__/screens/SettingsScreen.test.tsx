import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../constants/palettes';
import { openApp, restart, tap } from '../support/app';

test.each([
  ['en', 'Home'],
  ['de', 'Ana Sayfa'],
])('on a phone set to "%s" the first tab is %s', async (language, name) => {
  await openApp({ language });
  expect(screen.getByRole('tab', { name })).toBeVisible();
});

test('a chosen language is kept over a restart', async () => {
  const phone = await openApp({ path: 'settings' });
  await tap('English', 'radio');
  await restart(phone);
  expect(screen.getByText('Diyanet calendar')).toBeVisible();
});

test('a pinned light holds at any hour', async () => {
  await openApp({ path: 'settings' });
  await tap('Gece', 'radio');
  expect(screen.getByText('Ayarlar')).toHaveStyle({ color: PALETTES.night.text });
});

test('a choice that cannot be saved says so', async () => {
  const phone = await openApp({ path: 'settings' });
  phone.disk.failWrites = true;
  await tap('English', 'radio');
  expect(screen.getByText(/^Kaydedilemedi/)).toBeVisible();
});
