import { scene } from '../support/scene';

async function pauseAtFirstVerse({ app, page, t }) {
  // With no answer, the verse cannot end before it is paused.
  await page.route('**/recitation/**', () => {});
  await app.tap(t('quran.player.play'));
  await app.tap(t('quran.player.pause'));
}

scene('surahs', { path: 'quran/36/40' }, async ({ app, t }) => {
  await app.tap(t('common.back'));
  await app.followLink('quran');
});

scene('surah-search', { path: 'quran' }, ({ app, t }) => app.type(t('quran.search'), 'fat 30'));

scene('reader', { path: 'quran/1' }, pauseAtFirstVerse);

scene('reader-offline', { path: 'quran/114', online: false });

scene('reader-failed', { path: 'quran/94' }, async ({ app, page, t }) => {
  await page.route('**/recitation/**', (route) => route.abort());
  await app.tap(t('quran.player.play'));
  await app.control(t('common.retry')).waitFor();
});

scene('reader-settings', { path: 'quran/36' }, ({ app, t }) => app.tap(t('quran.settings.title')));

scene('verse-actions', { path: 'quran/112' }, ({ page }) => page.getByTestId('verse-1').click());
