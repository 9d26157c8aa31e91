import { TEST_CODE, TEST_CODE_PATH } from '../../../dev/testCode';
import { expect, test } from '../support/preview';

const FIELD = '16 haneli kod';

test('a wrong code is refused, and the right one opens the app for good', async ({ app, page }) => {
  await app.open({ guest: false });
  await app.tap('Notlar, Misafir koduyla açılır');
  await app.control(FIELD, 'textbox').pressSequentially('9999888877776666');
  await app.tap('Devam et');
  await expect(page.getByRole('alert')).toContainText('Bu kod geçerli değil');
  await expect(app.control(FIELD, 'textbox')).toHaveValue('9999 8888 7777 6666');

  await app.type(FIELD, TEST_CODE);
  await app.tap('Devam et');
  await expect(app.text('Henüz notunuz yok')).toBeVisible();
  await page.reload();
  await expect(app.text('Henüz notunuz yok')).toBeVisible();
});

test("a hotel's login page is not reported as a wrong code", async ({ app, page }) => {
  await page.route('**/access', (route) =>
    route.fulfill({ status: 401, contentType: 'text/html', body: '<h1>Wi-Fi login</h1>' }),
  );
  await app.open({ path: 'guest/9999888877776666', guest: false });
  await expect(page.getByRole('alert')).toContainText('Kod şu anda doğrulanamadı');
});

test('an invitation opens a fresh install', async ({ app, page }) => {
  await app.install();
  await page.goto(`/${TEST_CODE_PATH}`);
  await app.tap('Konumumu kullan');
  await expect(app.control('Notlar')).toBeVisible();
});

test("the preview's panel enters the test code in one click", async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await app.open({ guest: false });
  await app.tap(/^Enter the test code/);
  await expect(app.control('Notlar')).toBeVisible();
});

test("Call opens the dialer with the operator's number", async ({ app }) => {
  await app.open({ guest: false });
  await app.tap('İletişim');
  await app.tap(/^Ara,/);
  await expect(app.control('Other app')).toHaveText(/dialer.*tel:\+902120000000$/);
});

test('erasing the data locks the app again', async ({ app }) => {
  await app.open({ path: 'about' });
  await app.tap('Verilerimi sil');
  await app.tap('Hepsini sil');
  await expect(app.control('Notlar, Misafir koduyla açılır')).toBeVisible();
});
