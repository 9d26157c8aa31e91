import { LinearGradient } from 'expo-linear-gradient';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { PARCHMENTS } from '../../constants/quran';
import { useOpenSurah } from '../../hooks/useOpenSurah';
import { useReaderType } from '../../hooks/useReaderType';
import { useLight } from '../../hooks/useTheme';
import { useVerseScrolling, type VerseListRef } from '../../hooks/useVerseScrolling';
import type { Surah } from '../../utils/quran/surah';
import { Screen } from '../ui/Screen';
import { ReaderSettingsButton } from './ReaderSettingsButton';
import { RecitationPlayer } from './RecitationPlayer';
import { VerseList } from './VerseList';

type ReaderProps = { surah: Surah; verse?: number };

export function Reader({ surah, verse }: ReaderProps) {
  const { page } = PARCHMENTS[useLight()];
  const { layoutKey } = useReaderType();
  const list: VerseListRef = useRef(null);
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
        <VerseList key={layoutKey} listRef={list} surah={surah} {...handlers} />
      )}
    </Screen>
  );
}
