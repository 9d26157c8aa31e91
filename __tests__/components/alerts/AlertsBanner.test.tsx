import { screen } from '@testing-library/react-native';
import { leaveAndReturn, openApp, tap } from '../../support/app';

test.each([
  ['Uyarılar çalmayacak', { notifications: 'blocked' }, { notifications: 'granted' }],
  ['Uyarılar gecikebilir', { exactAlarms: false }, { exactAlarms: true }],
])('Home says "%s" for as long as that fault stands', async (title, fault, cure) => {
  const phone = await openApp();
  await leaveAndReturn(phone, fault);
  expect(screen.getByText(title)).toBeVisible();
  await leaveAndReturn(phone, cure);
  expect(screen.queryByText(title)).toBeNull();
});

test('with large text, the invitation also comes as a dialog, and only once', async () => {
  const phone = await openApp({ notifications: 'unasked', textScale: 2, guest: false });
  await tap('Vazgeç');
  await leaveAndReturn(phone);
  expect(screen.getAllByText('Vakit girince haber verelim')).toHaveLength(1);
});

test('a refusal is not followed by another dialog on returning to the app', async () => {
  const phone = await openApp({ notifications: 'unasked', answer: 'denied' });
  await tap('Uyarıları aç');
  await leaveAndReturn(phone, { answer: 'granted' });
  expect(phone.world.getState().notifications).toBe('denied');
});

test('a pilgrim who turns every alert off is left in peace', async () => {
  await openApp({ notifications: 'blocked' });
  await tap('Vakitler', 'tab');
  for (const prayer of ['İmsak', 'Öğle', 'İkindi', 'Akşam', 'Yatsı']) {
    await tap(`${prayer} uyarısı`, 'switch');
  }
  await tap('Ana Sayfa', 'tab');
  expect(screen.queryByText('Uyarılar çalmayacak')).toBeNull();
});
