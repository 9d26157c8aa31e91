import { expect, test } from '../support/preview';

test('a place is found at the end of its city, read and saved as a note', async ({ app, page }) => {
  await app.open({ at: 'mecca' });
  await app.tap('Mekânlar');
  await app.tap('Medine', 'radio');
  await app.control(/^Mescid-i Nebevî/).hover();
  await page.mouse.wheel(0, 3000);
  await app.tap(/^Zülhuleyfe/);

  await expect(app.text(/burayı ihramsız geçmeyin/)).toBeVisible();
  await expect(app.control('Zülhuleyfe, haritadaki yeri', 'img')).toBeVisible();
  await expect(app.control('Yol tarifi')).toBeInViewport();

  await app.tap('Notlara kaydet');
  await expect(app.text('Notlarınıza eklendi')).toBeVisible();
});
