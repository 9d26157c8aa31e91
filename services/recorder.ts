import type { AudioFile } from './backend';
import type { Permission } from './permission';

/** One recording. Whoever starts it must discard it, whatever else happens. */
export type Take = {
  /** The level since it was last read, in dBFS. Null once a call or a fault has ended the take. */
  level: () => number | null;
  /** Closes the microphone. */
  finish: () => Promise<AudioFile>;
  /** Closes the microphone if it is open, and deletes the recording. It never rejects. */
  discard: () => Promise<void>;
};

export type Recorder = {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Opens the microphone. It rejects when the system will not, as during a call. */
  start: () => Promise<Take>;
};
