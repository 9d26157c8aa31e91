import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import type { Translation } from '../../utils/translate/translation';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { TranscriptHeader } from './TranscriptHeader';
import { TranslationCard } from './TranslationCard';

export function Transcript() {
  const { t } = useTranslation();
  const { interpreter, transcript, translateSettings } = useStores();
  const translations = useStore(transcript, (state) => state.translations);
  const mode = useStore(translateSettings, (settings) => settings.mode);
  const fault = useStore(interpreter, (state) => state.fault);
  const justTranslated = useStore(interpreter, ({ phase }) => phase === 'speaking');
  const list = useRef<FlashListRef<Translation>>(null);

  useEffect(() => void transcript.load(), [transcript]);

  useEffect(() => {
    if (fault) list.current?.scrollToTop({ animated: false });
  }, [fault]);

  useEffect(() => {
    if (justTranslated) void list.current?.scrollToIndex({ index: 0, animated: false });
  }, [justTranslated]);

  return (
    <List
      ref={list}
      data={translations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TranslationCard translation={item} />}
      ListHeaderComponent={TranscriptHeader}
      ListEmptyComponent={
        translations && (
          <EmptyState title={t('translate.empty')} message={t(`translate.modes.${mode}.help`)} />
        )
      }
    />
  );
}
