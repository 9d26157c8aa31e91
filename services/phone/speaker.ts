import {
  type AudioPlayer,
  type AudioSource,
  type AudioStatus,
  clearAllPreloadedSources,
  createAudioPlayer,
  preload,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import type { Sound, SoundState, Speaker, SpeakerEvent } from '../speaker';
import type { AudioSession } from './audioSession';

type Job = { report: (event: SpeakerEvent) => void; loaded: boolean; paused: boolean; file?: File };

function stateOf({ isLoaded, isBuffering, playing }: AudioStatus): SoundState {
  // Android says "playing" while it buffers.
  if (isBuffering || !isLoaded) return 'loading';
  return playing ? 'playing' : 'paused';
}

/** The player takes no bytes, so they pass through a file that lasts as long as the sound. */
function toAudioSource(source: Sound['source'], job: Job): AudioSource {
  if ('asset' in source) return source.asset;
  if ('url' in source) return source.url;
  job.file = new File(Paths.cache, `speech-${nanoid()}.mp3`);
  job.file.write(source.mp3);
  return job.file.uri;
}

/** Android keeps each preload in memory until it is cleared. One that fails is streamed instead. */
function preloadOnly(url?: string) {
  clearAllPreloadedSources()
    .then(() => (url ? preload(url) : undefined))
    .catch(() => undefined);
}

export function createPhoneSpeaker(session: AudioSession): Speaker {
  let player: AudioPlayer | null = null;
  let job: Job | null = null;
  let onLockScreen = false;

  function openPlayer(): AudioPlayer {
    // Otherwise iOS ends the session 100 ms after a sound, even under the recorder.
    const opened = createAudioPlayer(null, { keepAudioSessionActive: true });
    opened.addListener('playbackStatusUpdate', (status) => {
      if (opened !== player || !job?.loaded) return;
      if (status.error) job.report('failed');
      else if (status.didJustFinish) job.report('finished');
      // The pause of the sound before can arrive late, so a pause is checked against the present.
      else job.report(stateOf(status.playing ? status : opened.currentStatus));
    });
    return opened;
  }

  function load({ source, caption, nextUrl }: Sound, own: Job) {
    player ??= openPlayer();
    player.replace(toAudioSource(source, own));
    if (caption && onLockScreen) player.updateLockScreenMetadata(caption);
    else player.setActiveForLockScreen(!!caption, caption);
    onLockScreen = !!caption;
    own.loaded = true;
    if (!own.paused) player.play();
    preloadOnly(nextUrl);
  }

  function dropJob() {
    // If it is replaced while playing, iOS starts the next sound by itself, even after a pause.
    player?.pause();
    if (job?.file?.exists) job.file.delete();
    job = null;
  }

  return {
    start(sound, report) {
      dropJob();
      const own = { report, loaded: false, paused: false };
      job = own;
      session
        .claim('playback')
        .then(() => {
          if (job === own) load(sound, own);
        })
        .catch(() => report('failed'));
    },
    pause() {
      if (job) job.paused = true;
      player?.pause();
    },
    resume() {
      if (job) job.paused = false;
      try {
        if (job?.loaded) player?.play();
      } catch {
        // iOS throws during a call.
        job?.report('failed');
      }
    },
    rest() {
      dropJob();
      // A player that is kept would be resumed by the library when a call ends.
      player?.setActiveForLockScreen(false);
      player?.remove();
      player?.release();
      player = null;
      onLockScreen = false;
      preloadOnly();
      session.release('playback');
    },
  };
}
