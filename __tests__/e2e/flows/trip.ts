import { SPOTS } from '../../../dev/spots';
import { TEST_CODE } from '../../../dev/testCode';
import { expect, test } from '../support/preview';

async function tapTimes(app, times, name) {
  for (let tap = 0; tap < times; tap++) await app.tap(name);
}

async function expectAlertsFor(app, city) {
  await app.tap('Vakit ayarları');
  await expect(app.control(new RegExp(`^Uyarılar hazır, ${city}`))).toBeVisible();
  await app.tap('Geri');
}

test('a first-time pilgrim makes the whole trip by tapping', async ({ app, page }) => {
  await test.step('install in Konya', async () => {
    await app.install({ at: 'konya', now: '2027-02-01T10:00+03:00', exactAlarms: false });
    await app.tap('Konumumu kullan');
    await expect(app.text('Öğle 13:09')).toBeVisible();
  });

  await test.step('turn on alerts', async () => {
    await app.tap('Uyarıları aç');
    await app.tap('İzin ver');
    await expectAlertsFor(app, 'Konya');
  });

  await test.step('enter the guest code, which fetches the rates', async () => {
    const rates = page.waitForResponse(/\/rates/);
    await app.tap('Kodumu gir');
    await app.type('16 haneli kod', TEST_CODE);
    await app.tap('Devam et');
    await (await rates).finished();
    await expect(app.control('Rehber')).toBeVisible();
  });

  await test.step('land in Mecca with no data', async () => {
    await app.leaveAndReturn({ ...SPOTS.mecca, online: false, now: '2027-02-02T14:00+03:00' });
    await expect(app.text('İkindi 15:48')).toBeVisible();
    await expectAlertsFor(app, 'Mekke');
  });

  await test.step('save the hotel from its lobby', async () => {
    await app.tap('Otelim');
    await app.tap(/^Şu an oteldeyim/);
    await app.tap('Otelim burada');
    await app.type('Otelin adı', 'Misfele Oteli');
    await app.type('Oda numarası', '1214');
    await app.tap('Kaydet');
    await app.tap('Beni otele götür');
    await expect(app.text('Otelinize vardınız')).toBeVisible();
    await tapTimes(app, 2, 'Geri');
  });

  await test.step('do Umrah', async () => {
    await app.tap('Rehber');
    await app.tap('İlk adımdan başla');
    for (const stepsBeforeCounter of [5, 2]) {
      await tapTimes(app, stepsBeforeCounter, 'Tamamladım');
      await tapTimes(app, 7, /^\d şavt bitti/);
      await app.tap('Devam et');
    }
    await app.tap('Tamamladım');
    await app.tap('Geri');
    await expect(app.text('8 / 8 adım')).toBeVisible();
    await app.tap('Geri');
  });

  await test.step('get lost on leaving the Haram', async () => {
    await app.leaveAndReturn(SPOTS.kaaba);
    await app.tap('Otelim');
    await app.tap('Beni otele götür');
    await expect(app.text('Güneybatı · 206°')).toBeVisible();
    await app.tap(/^Acenteyi ara/);
    await expect(app.control('Other app')).toContainText('tel:+966500000000');
    await app.tap(/^Şoföre göster/);
    await expect(app.text('Lütfen beni bu otele götürün')).toBeVisible();
    await tapTimes(app, 3, 'Geri');
  });

  await test.step('ask a price and convert it', async () => {
    await app.tap('Çeviri');
    await app.tap(/^Hazır cümleler/);
    await app.tap('Bu kaç riyal?');
    await expect(app.text('بكم ريال هذا؟')).toBeInViewport();
    await tapTimes(app, 3, 'Geri');
    await app.tap('Döviz');
    await app.type('Tutar (SAR)', '37,5');
    await expect(app.text('375,00')).toBeVisible();
    await app.tap('Geri');
  });

  await test.step('list the gifts', async () => {
    await app.tap('Notlar');
    await app.tap('Hediye listesi');
    await app.type('1. madde', 'Hurma');
    await app.tap('Hurma', 'checkbox');
    await app.tap('Bitti');
    await expect(app.text('1 / 1')).toBeVisible();
    await app.tap('Geri');
  });

  await test.step('move to Medina in Ramadan, when Yatsı is two hours after Akşam', async () => {
    await app.leaveAndReturn({ ...SPOTS.medina, online: true, now: '2027-02-10T17:40+03:00' });
    await expect(app.text('İftara kalan')).toBeVisible();
    await expect(page.getByLabel('Akşam 18:13')).toBeVisible();
    await expect(page.getByLabel('Yatsı 20:13')).toBeVisible();
    await expectAlertsFor(app, 'Medine');
  });

  await test.step('replace the hotel and walk to the new one', async () => {
    await app.tap('Otelim');
    await app.tap('Yeni otel kaydet');
    await app.tap(/^Adıyla bul/);
    await app.type('Otel adı veya cadde', 'merkeziye');
    await app.tap('Ara');
    await app.tap(/^Örnek Otel Merkeziye/);
    await app.tap('Kaydet');
    await app.tap('Beni otele götür');
    await expect(page.getByTestId('map-route')).toBeVisible();
    await tapTimes(app, 2, 'Geri');
  });

  await test.step('go home with the notes', async () => {
    await app.leaveAndReturn({ ...SPOTS.konya, now: '2027-02-15T12:00+03:00' });
    await expect(app.text('Diyanet takvimi')).toBeVisible();
    await expectAlertsFor(app, 'Konya');
    await app.tap('Notlar');
    await expect(app.control(/^Hediye listesi,/)).toBeVisible();
  });
});
