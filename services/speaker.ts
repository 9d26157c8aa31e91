export type Sound = {
  source: { asset: number } | { url: string } | { mp3: Uint8Array };
  /** Shown on the lock screen. Android keeps playing with the screen off only if it has this. */
  caption?: { title: string; artist?: string };
  /** The stream that follows this one, to fetch ahead. */
  nextUrl?: string;
};

export type SoundState = 'loading' | 'playing' | 'paused';

export type SpeakerEvent = SoundState | 'finished' | 'failed';

/** What makes the sound. The app reaches it only through `createAudio`. */
export type Speaker = {
  /** Drops the sound before. It reports nothing until after it has returned. */
  start: (sound: Sound, report: (event: SpeakerEvent) => void) => void;
  pause: () => void;
  resume: () => void;
  /** Falls silent and lets go of everything. */
  rest: () => void;
};
