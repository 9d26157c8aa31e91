import { READER_SIZE } from '../../../constants/quran';
import { expect, test } from '../support/preview';

const verseRow = (page, verse) => page.getByTestId(new RegExp(`^(verse|recited)-${verse}$`));

async function expectAtTop(page, verse) {
  const list = page.getByTestId('verses');
  await expect(list.locator('..')).toHaveCSS('opacity', '1');
  const top = async (element) => (await element.boundingBox()).y;
  await expect
    .poll(async () => Math.abs((await top(verseRow(page, verse))) - (await top(list))))
    .toBeLessThan(3);
}

async function restartAtSurahs({ app, page }) {
  await page.reload();
  await page.getByRole('button').first().waitFor();
  await app.followLink('quran');
}

test('a pilgrim opens a surah, listens, loses the connection, restarts and resumes', async ({
  app,
  page,
}) => {
  await app.open({ path: 'quran' });
  await app.type('Sure ara', 'Tebareke');
  await app.tap('67. Mülk, 30 ayet');

  const basmala = page.waitForResponse('**/recitation/Alafasy_128kbps/001001.mp3');
  await app.tap('Dinle');
  expect((await basmala).ok()).toBe(true);
  await expect(page.getByTestId('recited-1')).toBeVisible();
  await app.tap('Sonraki ayet');
  await app.turnKnobs({ online: false });

  await expect(page.getByTestId('recited-2')).toBeInViewport();
  await expect(app.text('Ses için bağlantı gerekli')).toBeVisible();
  await expect(app.control('Dinle')).toBeDisabled();
  await app.tap('Geri');
  await app.tap('Aramayı temizle');
  await expect(app.control('Okumaya devam et: Mülk, 2. ayet')).toBeVisible();

  await restartAtSurahs({ app, page });
  await app.tap('Okumaya devam et: Mülk, 2. ayet');
  await expectAtTop(page, 2);
});

test('a verse opens exactly, however long the verses around it are', async ({ app, page }) => {
  await app.open();
  for (const [surah, verse] of [
    [2, 282],
    [36, 40],
    [2, 183],
    [26, 200],
    [4, 12],
    [2, 283],
  ]) {
    await app.followLink(`quran/${surah}/${verse}`);
    await expectAtTop(page, verse);
    await expect(app.text(`${verse}. ayet`)).toBeVisible();
  }
});

test('the verse that was scrolled to is where reading continues', async ({ app, page }) => {
  await app.open({ path: 'quran/2/280' });
  await expectAtTop(page, 280);
  await page.getByTestId('verses').hover();
  await page.mouse.wheel(0, 900);
  await expect(app.text('282. ayet')).toBeVisible();

  await restartAtSurahs({ app, page });
  await app.tap('Okumaya devam et: Bakara, 282. ayet');
  await expectAtTop(page, 282);
});

for (const [button, size] of [
  ['Yazıyı küçült', 'smallest'],
  ['Yazıyı büyüt', 'largest'],
]) {
  test(`the ${size} text keeps the verse that was being read`, async ({ app, page }) => {
    await app.open({ path: 'quran/2/282' });
    await expectAtTop(page, 282);
    await app.tap('Okuma ayarları');
    await expect(async () => {
      await app.control(button).click({ force: true });
      await expect(app.text(`%${READER_SIZE[size]}`)).toBeVisible({ timeout: 300 });
    }).toPass();
    await app.tap('Kapat');
    await expectAtTop(page, 282);
  });
}
