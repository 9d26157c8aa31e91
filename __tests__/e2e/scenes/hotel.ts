import { SPOTS } from '../../../dev/spots';
import { fillHotelForm, saveHotel } from '../support/hotel';
import { scene } from '../support/scene';

const IN_MECCA = { at: 'mecca', path: 'hotel' };

scene('empty', IN_MECCA);

scene('here', { ...IN_MECCA, path: 'hotel/here' });

scene('pin', { ...IN_MECCA, path: 'hotel/pin' }, async ({ app, t }) => {
  await app.tap(t('hotel.pin.mecca'));
  await app.control(t('hotel.pin.map'), 'img').click({ position: { x: 70, y: 190 } });
});

scene('search', { ...IN_MECCA, path: 'hotel/search' }, async ({ app, t }) => {
  await app.type(t('hotel.search.field'), 'örnek otel');
  await app.tap(t('hotel.search.submit'));
  await app.text(t('hotel.mapDataCredit')).waitFor();
});

scene('form', IN_MECCA, async ({ app, t }) => {
  await fillHotelForm({ app, t });
  await app.type(t('hotel.form.labels.name'), '');
  await app.tap(t('common.save'));
});

scene('card', IN_MECCA, saveHotel);

scene('card-from-medina', IN_MECCA, async ({ app, page, t }) => {
  await saveHotel({ app, t });
  await app.leaveAndReturn(SPOTS.medina);
  await app.control(t('hotel.far.saveNew')).waitFor();
  await page.getByRole('status').waitFor();
  await page.getByRole('status').waitFor({ state: 'detached' });
});

scene('arrived', IN_MECCA, async ({ app, t }) => {
  await saveHotel({ app, t });
  await app.turnKnobs({ lat: 21.4168, lon: 39.8299 });
  await app.tap(t('hotel.takeMeThere'));
});

scene('route', IN_MECCA, async ({ app, page, t }) => {
  await saveHotel({ app, t });
  await app.tap(t('hotel.takeMeThere'));
  await page.getByTestId('map-route').waitFor();
});

scene('arrow', IN_MECCA, async ({ app, t }) => {
  await saveHotel({ app, t });
  await app.turnKnobs({ online: false, heading: 20 });
  await app.tap(t('hotel.takeMeThere'));
  await app.text(t('hotel.way.sides.right')).waitFor();
});

scene('driver', IN_MECCA, async ({ app, t }) => {
  await saveHotel({ app, t });
  await app.followLink('hotel/card');
});
