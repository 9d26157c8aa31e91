import { createStore } from 'zustand/vanilla';
import { type Stop, stopAll } from '../../services/liveValue';
import type { Adhan } from '../../utils/media/media';
import type { AlertsDeps } from './alertsStore';

/** The full recording that is playing, if one is. */
export function createAdhanStore({ services, preferences }: AlertsDeps) {
  const store = createStore<{ playing: Adhan | null }>(() => ({ playing: null }));
  let stopPlayback: Stop | undefined;
  const stop = () => stopPlayback?.();

  function play(adhan: Adhan) {
    const caption = { title: adhan.name[preferences.getState().language] };
    let begun = false;
    const playback = services.audio.play(
      { source: { asset: adhan.recording }, caption },
      {
        // An adhan that a call has cut off must not start up again afterwards.
        onState(state) {
          begun ||= state === 'playing';
          if (begun && state === 'paused') stop();
        },
        onEnd: () => store.setState({ playing: null }),
      },
    );
    stopPlayback = playback.stop;
    store.setState({ playing: adhan });
  }

  return { ...store, play, stop };
}

type AdhanDeps = AlertsDeps & { adhan: ReturnType<typeof createAdhanStore> };

/** An alert can carry only half a minute of an adhan. Tapping it plays the whole. */
export function startAdhanOnTap({ services, adhan, quiet }: AdhanDeps): Stop {
  const answered = new Set<string>();

  const stopListening = services.notifications.onTap(({ id, at, soundId }) => {
    const tap = `${id} ${at}`;
    if (answered.has(tap)) return;
    answered.add(tap);

    const recording = services.media.adhans.find((candidate) => candidate.id === soundId);
    if (recording && services.clock.now() >= quiet.getState().until) adhan.play(recording);
  });

  return stopAll([stopListening, adhan.stop]);
}
