import { useTranslation } from 'react-i18next';
import { useAsk } from '../../hooks/online/useAsk';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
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
    const question = t(`assistant.suggestions.${topic}`);
    return <Row key={topic} icon={icon} title={question} onPress={() => ask(question)} />;
  });

  return (
    <>
      <EmptyState title={t('assistant.empty.title')} message={t('assistant.empty.message')}>
        <Divider />
        <RulingsNotice />
      </EmptyState>
      <RowGroup title={t('assistant.suggested')}>{questions}</RowGroup>
    </>
  );
}
