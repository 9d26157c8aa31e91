import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PARCHMENTS } from '../../constants/quran';
import { useOpenSurah } from '../../hooks/quran/useOpenSurah';
import { useReaderType } from '../../hooks/quran/useReaderType';
import { useVerseScrolling, type VerseListRef } from '../../hooks/quran/useVerseScrolling';
import { useLight } from '../../hooks/useTheme';
import type { Surah } from '../../utils/quran/surah';
import type { ReaderVerse } from '../../utils/quran/verses';
import { Screen } from '../ui/Screen';
import { ReaderSettingsButton } from './ReaderSettingsButton';
import { RecitationPlayer } from './RecitationPlayer';
import { VerseList } from './VerseList';
import { VerseSheet } from './VerseSheet';

type ReaderProps = {
  surah: Surah;
  /** A verse to go to. The list waits until it has become the reading position. */
  verse?: number;
};

export function Reader({ surah, verse }: ReaderProps) {
  const { page } = PARCHMENTS[useLight()];
  const { layoutKey } = useReaderType();
  const list: VerseListRef = useRef(null);
  const [chosen, setChosen] = useState<ReaderVerse | null>(null);
  useOpenSurah(surah.number, verse);
  const { handlers, showRecited } = useVerseScrolling(surah.number, list);

  return (
    <Screen
      title={surah.nameTr}
      action={<ReaderSettingsButton />}
      backdrop={<LinearGradient colors={page} style={StyleSheet.absoluteFill} />}
      scroll={false}
      footer={<RecitationPlayer surah={surah.number} onShow={showRecited} />}
    >
      {verse === undefined && (
        <VerseList
          key={layoutKey}
          listRef={list}
          surah={surah}
          onChoose={setChosen}
          {...handlers}
        />
      )}
      {chosen && <VerseSheet surah={surah.number} verse={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
