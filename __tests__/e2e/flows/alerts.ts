import { expect, test } from '../support/preview';

test('Öğle with an offset of 15 rings 15 minutes before it, with the chosen sound', async ({
  app,
}) => {
  await app.open({ guest: false });
  await app.tap('Vakit ayarları');
  await app.tap(/^Öğle, /);
  await app.tap('15 dk', 'radio');
  await app.tap(/Sesi değiştir/);
  await app.tap('Seher tınısı', 'radio');
  await app.tap('Tamam');
  await app.tap('Kaydet');
  await expect(app.text('Ayarlar kaydedildi')).toBeVisible();

  await app.leaveAndReturn({ now: '2027-02-02T13:07:59+03:00' });
  await expect(app.control('Notification')).toHaveText(
    /Dawn chime.*Öğle vaktine 15 dakika kaldı.*İstanbul · Öğle 13:23/,
  );
});

test('a fresh Android install is led through both permissions to alerts that are ready', async ({
  app,
}) => {
  await app.install({ exactAlarms: false });
  await app.tap('Konumumu kullan');
  await app.tap('Uyarıları aç');
  await app.tap('İzin ver');
  await app.tap('Vakit ayarları');
  await expect(app.text('Uyarılar hazır')).toBeVisible();
});

test('at 200% text, the question about alerts is put where it cannot be missed', async ({
  app,
  page,
}) => {
  await app.install({ textScale: 2 });
  await app.tap('Konumumu kullan');
  await page.getByRole('dialog').getByRole('button', { name: 'Uyarıları aç' }).click();
  await app.tap('Vakit ayarları');
  await expect(app.text('Uyarılar hazır')).toBeVisible();
});

test('Save is in reach at 200% text on a 360-point screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open({ path: 'prayer-settings', guest: false, textScale: 2 });
  await app.tap('Yatsı uyarısı', 'switch');
  await expect(app.control('Kaydet')).toBeInViewport({ ratio: 1 });
});

test('the panel lists the scheduled alerts and delivers the next', async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await app.open({ guest: false });
  await expect(page.getByText('Scheduled alerts (37)')).toBeVisible();
  await app.tap('Move the clock to the next alert');
  await expect(page.getByText('Delivered alerts (1)')).toBeVisible();
});
