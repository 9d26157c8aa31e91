import { useTranslation } from 'react-i18next';
import { PhraseRow } from '../components/translate/PhraseRow';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { PHRASE_TOPICS, PHRASES } from '../constants/phrases';

export function PhrasesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('translate.phrases.title')}>
      {PHRASE_TOPICS.map((topic) => (
        <RowGroup key={topic} title={t(`translate.phrases.topics.${topic}`)}>
          {PHRASES[topic].map((phrase) => (
            <PhraseRow key={phrase.ar} phrase={phrase} />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
