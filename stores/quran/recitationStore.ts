import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../constants/time';
import { translator } from '../../locales/i18n';
import type { Playback, SoundEnd } from '../../services/audio';
import { type Stop, stopAll } from '../../services/liveValue';
import type { Sound, SoundState } from '../../services/speaker';
import { type Track, trackAfter, trackUrl, verseOf } from '../../utils/quran/tracks';
import { verseLabel } from '../../utils/quran/verseLabel';
import type { BaseDeps } from '../baseStores';
import type { StoreDeps } from '../storeDeps';
import type { ReaderSettingsStore, ReadingStore } from './readingStores';

type Recitation = { track: Track | null; status: SoundState | 'failed' };

type RecitationDeps = BaseDeps & { reading: ReadingStore; readerSettings: ReaderSettingsStore };

const IDLE: Recitation = { track: null, status: 'paused' };

/** Moving from Wi-Fi to mobile data drops the connection for a moment. */
const HANDOVER_MS = 5 * SECOND_MS;

export function isSounding({ status }: Recitation): boolean {
  return status === 'loading' || status === 'playing';
}

export function createRecitationStore(deps: RecitationDeps) {
  const { services, preferences, reading, readerSettings } = deps;
  const store = createStore(() => IDLE);
  let playback: Playback | null = null;

  function soundOf(track: Track): Sound {
    const t = translator(preferences.getState().language);
    const { reciter } = readerSettings.getState();
    const urlOf = (wanted: Track) => trackUrl(services.operator.recitationUrl, reciter, wanted);
    const next = trackAfter(track);
    return {
      source: { url: urlOf(track) },
      nextUrl: next ? urlOf(next) : undefined,
      caption: { title: verseLabel(verseOf(track), t), artist: t(`quran.reciters.${reciter}`) },
    };
  }

  function afterTrack(track: Track, end: SoundEnd) {
    playback = null;
    const next = end === 'finished' ? trackAfter(track) : null;
    if (next) play(next);
    else if (end === 'failed') store.setState({ status: 'failed' });
    else if (end === 'replaced') store.setState({ status: 'paused' });
    else store.setState(IDLE);
  }

  function play(track: Track) {
    playback = services.audio.play(soundOf(track), {
      onState: (status) => store.setState({ status }),
      onEnd: (end) => afterTrack(track, end),
    });
    store.setState({ track, status: 'loading' });
    // A full disk is no reason to interrupt the recitation, and the next verse tries again.
    reading.mark(verseOf(track)).catch(() => undefined);
  }

  function resume() {
    const { track } = store.getState();
    if (playback) playback.resume();
    else if (track) play(track);
  }

  function stop() {
    playback?.stop();
    store.setState(IDLE);
  }

  /** Starts the verse again, so that a change of reciter is heard at once. */
  function restart() {
    const state = store.getState();
    if (state.track && isSounding(state)) play(state.track);
    else stop();
  }

  return { ...store, play, pause: () => playback?.pause(), resume, restart, stop };
}

type UpkeepDeps = StoreDeps & { recitation: ReturnType<typeof createRecitationStore> };

/** Pauses the recitation when the connection goes, and carries on if it comes straight back. */
export function startRecitationUpkeep({ services, recitation }: UpkeepDeps): Stop {
  const { clock, network } = services;
  let cutAt = -Infinity;

  const stopWatching = network.online.subscribe((online) => {
    if (online && clock.now() - cutAt < HANDOVER_MS) recitation.resume();
    if (!online && isSounding(recitation.getState())) {
      cutAt = clock.now();
      recitation.pause();
    }
  });
  return stopAll([stopWatching, recitation.stop]);
}
