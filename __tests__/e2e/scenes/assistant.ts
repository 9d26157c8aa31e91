import { scene } from '../support/scene';

const TALBIYAH = `**Telbiye** şöyledir:\n\nلَبَّيْكَ اللَّهُمَّ لَبَّيْكَ\nLebbeyk Allâhümme lebbeyk\n\n- Bu bir örnek yanıttır.`;

async function askSuggested({ app, t }) {
  await app.tap(t('assistant.suggestions.umrah'));
  await app.tap(t('online.consent.agree'));
}

scene('empty', { path: 'assistant' });

scene('consent', { path: 'assistant' }, ({ app, t }) => app.tap(t('assistant.suggestions.umrah')));

scene('answered', { path: 'assistant' }, async ({ app, t }) => {
  await askSuggested({ app, t });
  await app.control(t('common.copy')).waitFor();
  await app.type(t('assistant.question'), t('assistant.suggestions.tawaf'));
});

scene('arabic-and-too-long', { path: 'assistant' }, async ({ app, page, t }) => {
  const body = `data: ${JSON.stringify({ delta: TALBIYAH })}\n\ndata: [DONE]\n\n`;
  await page.route('**/assistant', (route) => route.fulfill({ body }));
  await askSuggested({ app, t });
  await app.control(t('common.copy')).waitFor();
  await app.type(t('assistant.question'), `${t('assistant.suggestions.tawaf')} `.repeat(40));
});

scene('failed', { path: 'assistant', online: false }, async ({ app, t }) => {
  await askSuggested({ app, t });
  await app.type(t('assistant.question'), t('assistant.suggestions.tawaf'));
  await app.tap(t('assistant.send'));
});
