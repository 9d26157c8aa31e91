import { SECOND_MS } from '../constants/time';
import type { Stop } from './liveValue';
import type { Sound, SoundState, Speaker, SpeakerEvent } from './speaker';

/** A stream that stalls raises no error, so only waiting tells. */
const STALL_MS = 20 * SECOND_MS;

export type SoundEnd = 'finished' | 'failed' | 'replaced' | 'stopped';

type SoundListener = {
  /** A sound starts out loading. Calls and the lock screen can pause and resume it too. */
  onState?: (state: SoundState) => void;
  /** Called once, and never before `play` has returned. */
  onEnd: (end: SoundEnd) => void;
};

/** Once its sound has ended, these do nothing. */
export type Playback = { pause: () => void; resume: () => void; stop: Stop };

export type Audio = {
  play: (sound: Sound, listener: SoundListener) => Playback;
  /** Takes a sound's place in silence, as the microphone needs. */
  hush: (onReplaced: () => void) => Stop;
};

/** Shares the speaker, so that one sound plays at a time and each learns how it ended. */
export function createAudio(speaker: Speaker): Audio {
  let holder: SoundListener | null = null;
  let state: SoundState = 'loading';
  let stall: ReturnType<typeof setTimeout> | undefined;

  function takeOver(listener: SoundListener): SoundListener {
    const earlier = holder;
    const own = { ...listener };
    holder = own;
    clearTimeout(stall);
    earlier?.onEnd('replaced');
    return own;
  }

  function end(reason: SoundEnd) {
    const ended = holder;
    holder = null;
    clearTimeout(stall);
    ended?.onEnd(reason);
    restIfIdle();
  }

  /** A sound that starts as another ends takes over its player and lock-screen controls. */
  function restIfIdle() {
    if (!holder) speaker.rest();
  }

  function enter(next: SoundState) {
    state = next;
    clearTimeout(stall);
    if (next === 'loading') stall = setTimeout(() => end('failed'), STALL_MS);
  }

  function announce(next: SoundState) {
    if (next === state) return;
    enter(next);
    holder?.onState?.(next);
  }

  function hear(event: SpeakerEvent) {
    if (event === 'finished' || event === 'failed') end(event);
    // A paused stream goes on loading, but nobody is waiting for it.
    else if (state !== 'paused' || event === 'playing') announce(event);
  }

  function play(sound: Sound, listener: SoundListener): Playback {
    const own = takeOver(listener);
    const whileOwn = (action: () => void) => () => {
      if (holder === own) action();
    };
    enter('loading');
    speaker.start(sound, (event) => {
      if (holder === own) hear(event);
    });
    return {
      pause: whileOwn(() => {
        announce('paused');
        speaker.pause();
      }),
      resume: whileOwn(() => {
        announce('loading');
        speaker.resume();
      }),
      stop: whileOwn(() => end('stopped')),
    };
  }

  function hush(onReplaced: () => void): Stop {
    const own = takeOver({ onEnd: onReplaced });
    speaker.rest();
    return () => {
      if (holder === own) holder = null;
    };
  }

  return { play, hush };
}
