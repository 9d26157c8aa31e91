import { useCallback, useMemo, useState } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { useLanding } from '../../hooks/quran/useLanding';
import type { VerseListRef } from '../../hooks/quran/useVerseScrolling';
import { useStores } from '../../hooks/useStores';
import type { Surah } from '../../utils/quran/surah';
import { loadVerses, type ReaderVerse, withMeaningRuns } from '../../utils/quran/verses';
import { List } from '../ui/List';
import { SurahClosing } from './SurahClosing';
import { SurahOpening } from './SurahOpening';
import { VerseRow } from './VerseRow';

type VerseListProps = Pick<
  ScrollViewProps,
  'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag'
> & {
  surah: Surah;
  listRef: VerseListRef;
  onChoose: (verse: ReaderVerse) => void;
};

/** It opens at the reading position. */
export function VerseList({ surah, listRef, onChoose, ...scrolling }: VerseListProps) {
  const verses = useMemo(() => withMeaningRuns(loadVerses(surah.number)), [surah]);
  const { reading } = useStores();
  const [opening] = useState(() => reading.verseIn(surah.number));
  const { landed, onLoad } = useLanding(listRef, opening);

  const renderVerse = useCallback(
    ({ item }: { item: ReaderVerse }) => (
      <VerseRow surah={surah.number} verse={item} onPress={onChoose} />
    ),
    [onChoose, surah],
  );

  return (
    <List
      ref={listRef}
      testID="verses"
      data={verses}
      renderItem={renderVerse}
      keyExtractor={({ number }) => String(number)}
      onLoad={onLoad}
      style={landed ? undefined : styles.hidden}
      // The verses above are measured only as they come near, which must not move the page.
      maintainVisibleContentPosition={{ disabled: false }}
      ListHeaderComponent={<SurahOpening surah={surah} />}
      ListFooterComponent={<SurahClosing surah={surah.number} />}
      {...(landed && scrolling)}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
