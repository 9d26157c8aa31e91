import { useEffect, useState } from 'react';
import { isSounding } from '../stores/recitationStore';
import { verseOf } from '../utils/quran/tracks';
import { useWrite } from './useOverlays';
import { useStores } from './useStores';

/** Moves the reading position to the opened verse. It returns a way to ask where reading has got to. */
export function useOpenSurah(surah: number, verse: number): () => number {
  const { reading, recitation } = useStores();
  const write = useWrite();
  const [before] = useState(reading.getState().position);

  useEffect(() => {
    void write(reading.mark({ surah, verse }));

    // A recitation that was left paused somewhere else would hold on to the player.
    const recited = recitation.getState();
    const pausedAt = recited.track && !isSounding(recited) && verseOf(recited.track);
    if (pausedAt && (pausedAt.surah !== surah || pausedAt.verse !== verse)) recitation.stop();
  }, [reading, recitation, surah, verse, write]);

  return () => {
    const { position } = reading.getState();
    return position !== before && position?.surah === surah ? position.verse : verse;
  };
}
