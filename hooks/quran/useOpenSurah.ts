import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { isSounding } from '../../stores/quran/recitationStore';
import { verseExists } from '../../utils/quran/surahs';
import { verseOf } from '../../utils/quran/tracks';
import { useWrite } from '../useOverlays';
import { useStores } from '../useStores';

/** Moves the reading position into the surah: to the verse that the route asks for, if it has one. */
export function useOpenSurah(surah: number, asked?: number): void {
  const navigation = useNavigation<NavigationProp<{ Surah: { verse?: number } }>>();
  const { reading, recitation } = useStores();
  const write = useWrite();

  useEffect(() => {
    const verse = asked && verseExists({ surah, verse: asked }) ? asked : reading.verseIn(surah);
    void write(reading.mark({ surah, verse }));
    // The parameter is cleared, or a second link to the same verse would change nothing.
    if (asked !== undefined) navigation.setParams({ verse: undefined });

    // A recitation that was left paused somewhere else would hold on to the player.
    const recited = recitation.getState();
    const pausedAt = recited.track && !isSounding(recited) && verseOf(recited.track);
    if (pausedAt && (pausedAt.surah !== surah || pausedAt.verse !== verse)) recitation.stop();
  }, [asked, navigation, reading, recitation, surah, write]);
}
