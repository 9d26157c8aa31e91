import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isSounding } from '../../stores/quran/recitationStore';
import {
  BASMALA,
  openingTrack,
  type Track,
  trackAfter,
  verseBefore,
  verseOf,
} from '../../utils/quran/tracks';
import { verseLabel } from '../../utils/quran/verseLabel';
import { useOnline } from '../useOnline';
import { useStores } from '../useStores';

/** The player's words and buttons: for the recited verse, or else the open surah's last-read one. */
export function usePlayer(openSurah?: number, onPlay?: () => void) {
  const { t } = useTranslation();
  const { reading, readerSettings, recitation } = useStores();
  const online = useOnline();
  const reciter = useStore(readerSettings, (settings) => settings.reciter);
  const { position } = useStore(reading);
  const state = useStore(recitation);

  const lastRead = position?.surah === openSurah ? position : null;
  const track = state.track ?? lastRead ?? { surah: openSurah ?? 1, verse: 1 };
  const sounding = isSounding(state);
  const failure = state.status === 'failed' ? 'failed' : null;
  const fault = online ? failure : 'offline';

  function title(): string {
    if (track.surah !== openSurah) return verseLabel(verseOf(track), t);
    return track.verse === BASMALA ? t('quran.basmala') : t('quran.verse', { verse: track.verse });
  }

  function toggle() {
    if (sounding) return recitation.pause();
    if (state.track) recitation.resume();
    else recitation.play(openingTrack(track));
    onPlay?.();
  }

  function skipButton(label: string, target: Track | null) {
    function onPress() {
      if (target) recitation.play(target);
      onPlay?.();
    }
    return { label, onPress, disabled: !online || !target };
  }

  const usualDetail =
    state.status === 'loading' ? t('common.loading') : t(`quran.reciters.${reciter}`);
  return {
    track,
    sounding,
    fault,
    title: title(),
    detail: fault ? t(`quran.player.${fault}`) : usualDetail,
    toggle,
    previous: skipButton(t('quran.player.previous'), verseBefore(track)),
    next: skipButton(t('quran.player.next'), trackAfter(track)),
  };
}
