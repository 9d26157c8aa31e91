import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../constants/time';
import {
  followLink,
  leaveAndReturn,
  openApp,
  pass,
  restart,
  tap,
  turnKnobs,
  type,
} from '../support/app';

test('in flight mode, 100 SAR is converted with the cached rate, and its time is shown', async () => {
  const phone = await openApp({ language: 'en' });
  await leaveAndReturn(phone, { online: false, now: '2027-02-03T08:00+03:00' });
  await restart(phone);
  await followLink(phone, 'currency');
  await type('Amount (SAR)', '');
  await type('Amount (SAR)', '100');
  expect(screen.getByText('1,000.00')).toBeVisible();
  expect(screen.getByText('Rates from 2 February 10:00')).toBeVisible();
});

test('with no cache and no network the rates are unavailable, until a connection comes', async () => {
  const phone = await openApp({ path: 'currency', language: 'en', online: false });
  expect(screen.getByText('Rates unavailable')).toBeVisible();
  await turnKnobs(phone, { online: true });
  expect(screen.getByText('1 SAR = 10.00 TRY')).toBeVisible();
});

describe('at ten lira to the riyal', () => {
  beforeEach(() => openApp({ path: 'currency' }));

  test.each([
    ['12,5', '12,50', '125,00'],
    ['12.5', '12,50', '125,00'],
    ['1.250,50', '1.250,50', '12.505,00'],
  ])('"%s" is understood as %s, which is %s', async (typed, understood, result) => {
    await type('Tutar (SAR)', typed);
    expect(screen.getByText(`${understood} Suudi riyali`)).toBeVisible();
    expect(screen.getByText(result)).toBeVisible();
  });

  test('a refused amount shows the reason and no result', async () => {
    await type('Tutar (SAR)', '2000000');
    expect(screen.getByText('Tutar en fazla 1.000.000 olabilir.')).toBeVisible();
    expect(screen.queryByText(/,00$/)).toBeNull();
  });

  test('a quick amount is converted the other way after a swap', async () => {
    await tap('500');
    await tap('Yönü değiştir');
    expect(screen.getByText('500,00 Türk lirası')).toBeVisible();
    expect(screen.getByText('50,00')).toBeVisible();
  });

  test('another currency is found by searching', async () => {
    await tap('Hangi paraya, Türk lirası');
    await type('Para birimi ara', 'avro');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    await tap('Euro, EUR', 'radio');
    expect(screen.getByText('20,00')).toBeVisible();
  });

  test('the rates are refreshed after an hour, and not before', async () => {
    await pass(59 * MINUTE_MS);
    expect(screen.getByText('Kur zamanı: 2 Şubat 10:00')).toBeVisible();
    await pass(MINUTE_MS);
    expect(screen.getByText('Kur zamanı: 2 Şubat 11:00')).toBeVisible();
  });
});
