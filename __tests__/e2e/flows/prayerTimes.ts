import { expect, test } from '../support/preview';

const TIME_CELL = /^(İmsak|Güneş|Öğle|İkindi|Akşam|Yatsı) \d\d:\d\d$/;

test('a fresh install in Istanbul shows six times and a running countdown', async ({
  app,
  page,
}) => {
  await app.install();
  await app.tap('Konumumu kullan');
  await expect(page.getByLabel(TIME_CELL)).toHaveCount(6);
  await expect(app.text('Öğle 13:23')).toBeVisible();
  const countdown = page.getByRole('timer');
  await expect(countdown).not.toHaveText(await countdown.innerText());
});

test('with location denied, Medina can be picked and is kept over a reload', async ({
  app,
  page,
}) => {
  await app.install({ answer: 'denied', now: '2027-02-10T14:00+03:00' });
  await app.tap('Konumumu kullan');
  await app.type('Şehir veya ilçe ara', 'medine');
  await app.tap(/^Medine,/);
  await expect(page.getByLabel('Akşam 18:13')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Yatsı 20:13')).toBeVisible();
});

test('the panel beside the frame moves the phone to another city', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.open();
  await page.getByLabel('Travel to').selectOption('mecca');
  await expect(app.text("Ümmü'l-Kurâ takvimi")).toBeVisible();
});
