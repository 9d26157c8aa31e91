import { expect, test } from '../support/preview';

test('a note outlives a reload, is renamed and is deleted', async ({ app, page }) => {
  await app.open();
  await app.tap('Notlar');
  await app.tap('Yeni not');
  await expect(app.control('Notunuz', 'textbox')).toBeFocused();
  await page.keyboard.type('79 numaralı kapı');
  await app.type('Başlık', 'Buluşma');
  await expect(app.text('Kaydedildi')).toBeVisible();

  await app.tap('Geri');
  await page.waitForURL('**/notes');
  await page.reload();
  await app.tap(/^Buluşma,/);
  await expect(app.control('Notunuz', 'textbox')).toHaveValue('79 numaralı kapı');
  await app.type('Başlık', 'Buluşma yeri');
  await app.tap('Geri');

  await app.tap(/^Buluşma yeri,/);
  await app.tap('Sil');
  await app.tap('Notu sil');
  await expect(app.text('Henüz notunuz yok')).toBeVisible();
  await page.waitForURL('**/notes');
  await page.reload();
  await expect(app.text('Henüz notunuz yok')).toBeVisible();
});

test('a long checklist is typed with the return key, and its last line stays in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await app.open({ path: 'notes/new?starter=prayers' });
  await expect(app.control('1. madde', 'textbox')).toBeFocused();
  await page.keyboard.type('Annem\nBabam\nHalam\nDayım\nAmcam\nTeyzem\nAblam\nKomşum');

  const last = app.control('8. madde', 'textbox');
  await expect(last).toHaveValue('Komşum');
  await expect(last).toBeInViewport({ ratio: 0.9 });
});
