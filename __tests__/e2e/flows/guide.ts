import { expect, test } from '../support/preview';

const DIAL = /^\d şavt bitti/;

async function openTawaf(app) {
  await app.tap('Rehber');
  await app.tap(/^Umre tavafı,/);
}

test('eight taps stop the counter at seven and mark the tawaf done', async ({ app }) => {
  await app.open({ online: false });
  await openTawaf(app);
  for (let tap = 0; tap < 8; tap++) await app.tap(DIAL);
  await expect(app.control('7 şavt bitti')).toBeVisible();

  await app.tap('Geri');
  await expect(app.control('Umre tavafı, Farz · Tamamlandı')).toBeVisible();
});

test('the count survives a restart in mid-tawaf', async ({ app, page }) => {
  await app.open();
  await openTawaf(app);
  for (let tap = 0; tap < 3; tap++) await app.tap(DIAL);
  await expect(app.text('4. şavttasınız.')).toBeVisible();

  await page.reload();
  await expect(app.control('3 şavt bitti. Şavt bitince dokunun')).toBeVisible();
});
