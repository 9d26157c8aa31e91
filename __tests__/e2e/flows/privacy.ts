import { expect, test } from '../support/preview';

test("a visit through the offline features asks only for the app's own files", async ({
  app,
  context,
  baseURL,
}) => {
  const elsewhere = [];
  context.on('request', (request) => {
    const { origin, protocol, pathname } = new URL(request.url());
    if (origin !== baseURL && protocol !== 'data:') elsewhere.push(pathname);
  });

  await app.open({ at: 'mecca' });
  // Entering the code fetches the rates once, so that there are some on landing.
  await expect.poll(() => elsewhere).toEqual(['/rates']);
  elsewhere.length = 0;

  for (const tab of ['Vakitler', 'Kitaplık', 'Kıble', 'Diğer']) await app.tap(tab, 'tab');

  await app.followLink('prayer-settings');
  await app.tap(/geri sayım/i, 'switch');
  await app.tap('Kaydet');
  await expect(app.text('Ayarlar kaydedildi')).toBeVisible();

  await app.followLink('guide');
  await app.tap(/^Umre tavafı,/);
  await app.tap(/^0 şavt bitti/);

  await app.followLink('places');
  await app.tap(/^Mescid-i Har[aâ]m/);
  await app.tap('Notlara kaydet');

  await app.followLink('quran');
  await app.tap(/^1\. F/);
  await expect(app.control('Dinle')).toBeVisible();

  await app.followLink('hotel');
  await app.tap(/^Haritadan seç/);
  await app.tap('Otelin yerini seçeceğiniz harita', 'img');
  await app.tap('Otelim burada');
  await app.type('Otelin adı', 'Otel');
  await app.tap('Kaydet');
  await expect(app.control('Beni otele götür')).toBeVisible();

  await app.followLink('notes');
  await app.tap('Yeni not');
  await app.type('Notunuz', 'Oda 1214');
  await expect(app.text('Kaydedildi')).toBeVisible();

  await app.followLink('contact');
  await app.tap(/^Ara,/);
  await app.followLink('about');
  await app.tap(/^Kaynaklar/);

  expect(elsewhere).toEqual([]);
});
