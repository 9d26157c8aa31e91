import { SPOTS } from '../../../dev/spots';
import { MEDINA } from '../../../utils/cities/holyCities';
import { comeBack, createPhone, openSession, settle } from '../../support/phone';

test('the times follow a flight even when the disk is full', async () => {
  const phone = await createPhone({ ...SPOTS.konya, location: 'granted' });
  const { stores } = await openSession(phone);
  phone.disk.failWrites = true;
  await comeBack(phone, SPOTS.mecca);
  expect(stores.times.getState().place.city.name).toBe('Mekke');
});

test('a fix that comes after the pilgrim has chosen a city leaves the choice alone', async () => {
  const phone = await createPhone();
  const { stores } = await openSession(phone);
  phone.services.location.currentFix = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, { lat: 41, lon: 29, accuracyM: 20 }));
  void stores.place.followPhone();
  await stores.place.chooseCity(MEDINA);
  await settle(5000);
  expect(stores.place.getState().place.city).toBe(MEDINA);
});

test("with the phone's location switched off, following it ends with no fix", async () => {
  const phone = await createPhone();
  const { stores } = await openSession(phone);
  phone.services.location.currentFix = () => Promise.reject(new Error('Location services are off'));
  expect(await stores.place.followPhone()).toBe('noFix');
});
