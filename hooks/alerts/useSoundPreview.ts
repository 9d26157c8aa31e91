import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stop } from '../../services/liveValue';
import { type AlertSound, isBundled } from '../../utils/alerts/sounds';
import { useInSight } from '../useInSight';
import { useToast } from '../useOverlays';
import { useServices } from '../useServices';

/** Plays a bundled sound for as long as its caller is in sight. */
export function useSoundPreview() {
  const { t } = useTranslation();
  const { audio } = useServices();
  const toast = useToast();
  const inSight = useInSight();
  const [playing, setPlaying] = useState(false);
  const stopPlayback = useRef<Stop>(undefined);
  const stop = () => stopPlayback.current?.();

  useEffect(() => () => stopPlayback.current?.(), [inSight]);

  function play(sound: AlertSound) {
    if (!isBundled(sound)) {
      stop();
      return;
    }
    const playback = audio.play(
      { source: { asset: sound.recording } },
      {
        onEnd(end) {
          setPlaying(false);
          if (end === 'failed') toast(t('alerts.sound.failed'));
        },
      },
    );
    stopPlayback.current = playback.stop;
    setPlaying(true);
  }

  return { playing, play, stop };
}
