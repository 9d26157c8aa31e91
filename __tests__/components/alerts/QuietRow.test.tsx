import { screen } from '@testing-library/react-native';
import { createAdhanPhone, delivered, scheduled, stayAwayUntil } from '../../support/alerts';
import { launch, leaveAndReturn, restart, tap } from '../../support/app';

const NOTICE = 'Uyarılar sessiz. Bitiş: 15:00';

let phone;

beforeEach(async () => {
  phone = await launch(await createAdhanPhone({ now: '2027-02-02T12:00+03:00' }));
  await tap('Vakit ayarları');
  await tap(/^Sessiz, /);
  await tap('3 saat');
});

test('alerts come without sound, and sound returns with the app closed', () => {
  screen.unmount();
  stayAwayUntil(phone, '2027-02-02T17:00+03:00');
  expect(delivered(phone).map(({ sound }) => sound.id)).toEqual(['silent', 'adhan_mecca']);
});

test('Home says when sound returns, also after a restart, until it has', async () => {
  await restart(phone);
  expect(screen.getByText(NOTICE)).toBeVisible();
  await leaveAndReturn(phone, { now: '2027-02-02T15:00+03:00' });
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('it can be ended early from Home', async () => {
  await tap('Geri');
  await tap('Sesi şimdi aç');
  expect(scheduled(phone)[0].sound.id).toBe('adhan_mecca');
});
