import { translator } from '../../../locales/i18n';
import { fillHotelForm, saveHotel } from '../support/hotel';
import { expect, test } from '../support/preview';

const t = translator('tr');

test('a pin saved as "Hotel A" gives the card, and "Take me there" opens a route', async ({
  app,
  page,
}) => {
  await app.open({ at: 'mecca' });
  await app.tap('Otelim');
  await app.tap(/^Haritadan seç/);
  await app
    .control('Otelin yerini seçeceğiniz harita', 'img')
    .click({ position: { x: 60, y: 60 } });
  await app.tap('Otelim burada');
  await app.type('Otelin adı', 'Hotel A');
  await app.tap('Kaydet');
  await expect(app.control('Hotel A', 'heading')).toBeVisible();

  await app.tap('Beni otele götür');
  await expect(page.getByTestId('map-route')).toBeVisible();
  await expect(app.text(/^Yürüyerek \d+ dk$/)).toBeVisible();

  await app.turnKnobs({ online: false });
  await expect(app.text(/^Kuzeybatı · 3\d\d°$/)).toBeVisible();
});

test('a hotel saved where the pilgrim stands gets its route as they walk away', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await app.open({ path: 'hotel' });
  await app.tap(/^Şu an oteldeyim/);
  await app.tap('Otelim burada');
  await app.type('Otelin adı', 'Hotel A');
  await app.tap('Kaydet');
  await app.tap('Beni otele götür');
  await expect(app.text('Yürüyerek 0 dk')).toBeVisible();

  await app.tap('Walk 600 m away');
  await expect(app.text('Yürüyerek 10 dk')).toBeVisible();
});

test('a deleted hotel leaves the empty state', async ({ app }) => {
  await app.open({ at: 'mecca', path: 'hotel' });
  await saveHotel({ app, t });
  await app.tap('Sil');
  await app.tap('Oteli sil');
  await expect(app.text('Otelinizi kaydedin')).toBeVisible();
});

test('at 200% text on a small phone, Save is in reach and room 1214 is whole', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open({ at: 'mecca', path: 'hotel', textScale: 2 });
  await fillHotelForm({ app, t });
  await expect(app.control('Kaydet')).toBeInViewport({ ratio: 1 });
  await app.tap('Kaydet');

  const room = app.text('1214');
  await expect(room).toBeInViewport({ ratio: 1 });
  const lines = await room.evaluate(
    (text) => text.clientHeight / parseFloat(getComputedStyle(text).lineHeight),
  );
  expect(lines).toBe(1);
});
