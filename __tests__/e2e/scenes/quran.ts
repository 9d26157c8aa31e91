import { scene } from '../support/scene';

async function pauseAtSecondVerse({ app, t }) {
  await app.tap(t('quran.player.next'));
  await app.tap(t('quran.player.pause'));
}

scene('surahs', { path: 'quran/36/40' }, async ({ app, t }) => {
  await app.tap(t('common.back'));
  await app.followLink('quran');
});

scene('surah-search', { path: 'quran' }, ({ app, t }) => app.type(t('quran.search'), 'fat 30'));

scene('reader', { path: 'quran/1' }, pauseAtSecondVerse);

scene('reader-offline', { path: 'quran/114', online: false });

scene('reader-failed', { path: 'quran/2/183' }, async ({ app, page, t }) => {
  await page.route('**/recitation/**', (route) => route.abort());
  await app.tap(t('quran.player.play'));
  await app.control(t('common.retry')).waitFor();
});

scene('reader-settings', { path: 'quran/36' }, ({ app, t }) => app.tap(t('quran.settings.title')));

scene('verse-actions', { path: 'quran/112/4' }, ({ page }) => page.getByTestId('verse-4').click());
