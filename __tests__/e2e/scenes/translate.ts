import { scene } from '../support/scene';

async function startConversation({ app, t }) {
  await app.tap(t('translate.modes.conversation.name'), 'radio');
  await app.tap(t('translate.start'));
  await app.tap(t('online.consent.agree'));
}

scene('translate-empty', { path: 'translate' });

scene('translate-listening', { path: 'translate' }, async (tools) => {
  const { app, t } = tools;
  await startConversation(tools);
  await app.tap('Say a sample sentence');
  await app
    .text(t('translate.phases.listening', { language: t('translate.languages.ar') }))
    .waitFor();
  await app.turnKnobs({ speaking: true });
});

scene('translate-denied', { path: 'translate', answer: 'blocked' }, startConversation);

scene('translate-offline', { path: 'translate', online: false });

scene('translate-languages', { path: 'translate' }, ({ app, t }) =>
  app.tap(`${t('translate.tgtLang')}: ${t('translate.languages.ar')}`),
);

scene('phrases', { path: 'phrases' });

scene('phrase-large', { path: 'phrases' }, ({ app }) => app.tap(/^(Kayboldum|I am lost)/));

scene('phrase-with-number', { path: 'phrases' }, ({ app }) => app.tap(/numarayı|this number/));
