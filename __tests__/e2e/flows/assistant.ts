import { expect, test } from '../support/preview';

const LAST_WORDS = /ihramdan çıkın\.$/;

async function ask(app, question) {
  await app.type('Sorunuz', question);
  await app.tap('Gönder');
}

async function askFirst(app, knobs = {}) {
  await app.open({ path: 'assistant', ...knobs });
  await ask(app, 'Tavaf kaç şavttır?');
  await app.tap('Kabul ediyorum');
}

test('a question fails with no network, and a retry works once online', async ({ app }) => {
  await askFirst(app, { online: false });
  await expect(app.text('Yanıt alınamadı')).toBeVisible();

  await app.turnKnobs({ online: true });
  await app.tap('Tekrar dene');
  await expect(app.text(LAST_WORDS)).toBeVisible();
  await expect(app.text('Tavaf kaç şavttır?')).toHaveCount(1);
});

test('a long conversation follows its answers, and reopens at its end', async ({ app, page }) => {
  await askFirst(app);
  for (const question of ['İkinci soru', 'Üçüncü soru', 'Dördüncü soru']) await ask(app, question);
  await app.control('Gönder').waitFor();
  await expect(app.text('Dördüncü soru')).toBeInViewport();

  await app.turnKnobs({ online: false });
  await ask(app, 'Son soru');
  await expect(app.control('Tekrar dene')).toBeInViewport({ ratio: 1 });

  // Writes keep their order, so once the note is saved the conversation is too.
  await app.tap('Notlara kaydet');
  await expect(app.text('Notlarınıza eklendi')).toBeVisible();
  await page.reload();
  await expect(app.text('Son soru')).toBeInViewport();
});

test('stopping an answer closes its connection', async ({ app, page }) => {
  await page.route('**/assistant', () => {});
  await askFirst(app);
  await expect(app.text('Yanıt yazılıyor')).toBeVisible();
  const closed = page.waitForEvent('requestfailed');
  await app.tap('Durdur');
  expect((await closed).url()).toMatch(/\/assistant$/);
  await expect(app.control('Tekrar dene')).toBeVisible();
});

test('a code that the server refuses leads to the code screen and back', async ({ app, page }) => {
  await page.route('**/assistant', (route, request) =>
    route.continue({ headers: { ...request.headers(), authorization: 'Bearer 9999888877776666' } }),
  );
  await askFirst(app);
  await app.tap('Yeni kodu gir');
  await expect(app.control('16 haneli kod', 'textbox')).toBeVisible();
  await app.tap('Geri');
  await expect(app.text('Tavaf kaç şavttır?')).toBeVisible();
});

test('at 200% text on a small phone, the answers to the consent question are in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open({ path: 'assistant', textScale: 2 });
  await ask(app, 'Tavaf kaç şavttır?');
  await expect(app.control('Kabul ediyorum')).toBeInViewport({ ratio: 1 });
  await expect(app.control('Vazgeç')).toBeInViewport({ ratio: 1 });
});
