import { useCallback, useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { VerseListRef } from '../../hooks/useVerseScrolling';
import type { Surah } from '../../utils/quran/surah';
import { loadVerses, type ReaderVerse, withMeaningRuns } from '../../utils/quran/verses';
import { List } from '../ui/List';
import { SurahClosing } from './SurahClosing';
import { SurahOpening } from './SurahOpening';
import { VerseRow } from './VerseRow';
import { VerseSheet } from './VerseSheet';

type VerseListProps = Pick<
  ScrollViewProps,
  'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag'
> & {
  surah: Surah;
  /** Asked once, for the verse to open at. */
  openAt: () => number;
  ref: VerseListRef;
};

export function VerseList({ surah, openAt, ...scrolling }: VerseListProps) {
  const verses = useMemo(() => withMeaningRuns(loadVerses(surah.number)), [surah]);
  const [opening] = useState(openAt);
  const [chosen, setChosen] = useState<ReaderVerse | null>(null);

  const renderVerse = useCallback(
    ({ item }: { item: ReaderVerse }) => (
      <VerseRow surah={surah.number} verse={item} onPress={setChosen} />
    ),
    [surah],
  );

  return (
    <>
      <List
        testID="verses"
        data={verses}
        renderItem={renderVerse}
        keyExtractor={({ number }) => String(number)}
        initialScrollIndex={opening > 1 ? opening - 1 : undefined}
        // The verses above are measured only as they come near, which must not move the page.
        maintainVisibleContentPosition={{ disabled: false }}
        ListHeaderComponent={<SurahOpening surah={surah} />}
        ListFooterComponent={<SurahClosing surah={surah.number} />}
        {...scrolling}
      />
      {chosen && <VerseSheet surah={surah.number} verse={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
