import { expect, test } from '../support/preview';

test('a second tab, which cannot open the records, says so and offers Retry', async ({
  app,
  context,
}) => {
  await app.open();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Kayıtlarınız açılamadı')).toBeVisible();
  await expect(secondTab.getByRole('button', { name: 'Tekrar dene' })).toBeVisible();
  await secondTab.screenshot({ path: 'build/scenes/storage-failure.png' });
});
