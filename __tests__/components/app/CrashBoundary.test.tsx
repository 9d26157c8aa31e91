import { screen } from '@testing-library/react-native';
import { MEDINA } from '../../../utils/cities/holyCities';
import { launch, tap } from '../../support/app';
import { createPhone, openSession } from '../../support/phone';

/** Home compares a chosen city's clock with the phone's, and throws on a zone that does not exist. */
async function launchWithBrokenHome() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await createPhone({ notifications: 'granted' });
  const session = await openSession(phone);
  await session.stores.place.chooseCity({ ...MEDINA, zone: 'Nowhere/Land' });
  session.close();
  await launch(phone);
}

test('a screen that crashes says so', async () => {
  await launchWithBrokenHome();
  expect(screen.getByText('Bu ekran açılamadı')).toBeVisible();
});

test('the other screens still work', async () => {
  await launchWithBrokenHome();
  await tap('Diğer', 'tab');
  await tap(/^Ayarlar/);
  expect(screen.getByText('Görünüm')).toBeVisible();
});
