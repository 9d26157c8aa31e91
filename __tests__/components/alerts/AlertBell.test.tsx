import { screen } from '@testing-library/react-native';
import { scheduledFor } from '../../support/alerts';
import { openApp, tap } from '../../support/app';

async function openTimes(knobs = {}) {
  const phone = await openApp(knobs);
  await tap('Vakitler', 'tab');
  return phone;
}

test('a bell switches its alert at once', async () => {
  const phone = await openTimes();
  await tap('Öğle uyarısı', 'switch');
  expect(scheduledFor(phone, 'dhuhr')).toEqual([]);
  await tap('Öğle uyarısı', 'switch');
  expect(scheduledFor(phone, 'dhuhr')).toHaveLength(7);
});

test('on Android, switching one on asks for exact alarms', async () => {
  const phone = await openTimes({ exactAlarms: false });
  await tap('Güneş uyarısı', 'switch');
  await tap('İzin ver');
  const [{ at, showsAt }] = scheduledFor(phone, 'sunrise');
  expect(showsAt).toBe(at);
});

test('a bell that cannot be saved stays as it was, and says so', async () => {
  const phone = await openTimes();
  phone.disk.failWrites = true;
  await tap('Öğle uyarısı', 'switch');
  expect(screen.getByRole('switch', { name: 'Öğle uyarısı' })).toBeChecked();
  expect(screen.getByText(/^Kaydedilemedi/)).toBeVisible();
});
