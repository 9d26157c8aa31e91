import { screen } from '@testing-library/react-native';
import { SPOTS } from '../../dev/spots';
import { openApp, restart, tap } from '../support/app';

let phone;
beforeEach(async () => {
  phone = await openApp(SPOTS.konya);
  phone.world.setState({ gps: false });
  phone.disk.failOpen = true;
  await restart(phone);
});

test('a database that does not open is explained', () => {
  expect(screen.getByText('Kayıtlarınız açılamadı')).toBeVisible();
});

test('Retry opens the same records', async () => {
  phone.disk.failOpen = false;
  await tap('Tekrar dene');
  expect(screen.getByText('Konya')).toBeVisible();
});
