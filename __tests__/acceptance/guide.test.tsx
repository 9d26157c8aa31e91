import { screen } from '@testing-library/react-native';
import { openApp, restart, tap } from '../support/app';
import { tapCounter } from '../support/counter';

async function openTawaf() {
  const phone = await openApp({ online: false });
  await tap('Rehber');
  await tap(/^Umre tavafı,/);
  return phone;
}

test('eight taps stop the counter at seven and mark the tawaf done', async () => {
  await openTawaf();
  await tapCounter(8, 200);
  expect(screen.getByRole('button', { name: '7 şavt bitti' })).toBeVisible();

  await tap('Geri');
  expect(screen.getByLabelText('Umre tavafı, Farz · Tamamlandı')).toBeVisible();
  expect(screen.getByText('1 / 8 adım')).toBeVisible();
});

test('the count survives a restart in mid-tawaf', async () => {
  const phone = await openTawaf();
  await tapCounter(3);
  await restart(phone);

  await tap('Rehber');
  await tap('Devam et: Umre tavafı');
  expect(screen.getByText('4. şavttasınız.')).toBeVisible();
});
