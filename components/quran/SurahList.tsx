import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { searchSurahs, type SurahMatch } from '../../utils/quran/searchSurahs';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { ContinueReading } from './ContinueReading';
import { SurahRow } from './SurahRow';

type SurahListProps = { query: string };

export const SurahList = memo(function SurahList({ query }: SurahListProps) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<SurahMatch>>(null);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);

  return (
    <List
      ref={list}
      data={searchSurahs(query)}
      renderItem={({ item }) => <SurahRow {...item} />}
      ListHeaderComponent={query ? null : ContinueReading}
      ListEmptyComponent={
        <EmptyState title={t('quran.noMatch.title')} message={t('quran.noMatch.message')} />
      }
    />
  );
});
