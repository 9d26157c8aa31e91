import { useTranslation } from 'react-i18next';
import { useAsk } from '../../hooks/online/useAsk';
import { Chips } from '../ui/Chips';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { RowGroup } from '../ui/RowGroup';
import { RulingsNotice } from './RulingsNotice';

const TOPICS = [
  { topic: 'umrah', icon: 'map-marker-path' },
  { topic: 'ihram', icon: 'hand-back-left' },
  { topic: 'tawaf', icon: 'rotate-left' },
  { topic: 'packing', icon: 'bag-suitcase' },
] as const;

/** What an empty conversation shows. */
export function Suggestions() {
  const { t } = useTranslation();
  const ask = useAsk();
  const questions = TOPICS.map(({ topic, icon }) => {
    const label = t(`assistant.suggestions.${topic}`);
    return { label, icon, onPress: () => ask(label) };
  });

  return (
    <>
      <EmptyState title={t('assistant.empty.title')} message={t('assistant.empty.message')}>
        <Divider />
        <RulingsNotice />
      </EmptyState>
      <RowGroup title={t('assistant.suggested')}>
        <Chips chips={questions} />
      </RowGroup>
    </>
  );
}
