import { SAMPLE_SENTENCE } from '../../../dev/samples/speech';
import { CROWD, QUIET, twentySecondSentence } from '../../support/speechLevels';
import { expect, test } from '../support/preview';

function countUploads(page) {
  const uploads = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/translate'))
      uploads.push(Date.now());
  });
  return uploads;
}

for (const [name, surroundings] of Object.entries({ quiet: QUIET, crowd: CROWD })) {
  test(`a 20-second sentence is translated whole into Arabic (${name})`, async ({ app, page }) => {
    const uploads = countUploads(page);
    await app.open({ path: 'translate' });
    await expect(app.control('Çeviri dili: Arapça')).toBeVisible();
    await page.evaluate(
      (levels) => window.preview.services.recorder.feed(levels),
      twentySecondSentence(surroundings),
    );

    await app.tap('Karşılıklı sohbet', 'radio');
    await app.tap('Sohbeti başlat');
    const startedAt = Date.now();
    await app.tap('Kabul ediyorum');

    await expect(app.text(SAMPLE_SENTENCE.ar)).toBeVisible({ timeout: 60_000 });
    await expect(app.text('Arapça dinleniyor')).toBeVisible();
    expect(uploads).toHaveLength(1);
    expect(uploads[0] - startedAt).toBeGreaterThan(20_000);
  });
}

test('holding the button translates what is said, and the transcript outlives a restart', async ({
  app,
  page,
}) => {
  await app.open({ path: 'translate', microphone: 'granted' });
  await app.tap('Basılı tutup konuşun');
  await app.tap('Kabul ediyorum');

  await app.control('Basılı tutup konuşun').click({ delay: 3000 });
  await expect(app.text(SAMPLE_SENTENCE.ar)).toBeVisible();

  await page.reload();
  await page.getByRole('button').first().waitFor();
  await app.followLink('translate');
  await expect(app.text(SAMPLE_SENTENCE.ar)).toBeVisible();
});
