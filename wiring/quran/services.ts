import type { Audio } from '../../services/audio';
import type { Recorder } from '../../services/recorder';

export type QuranServices = { audio: Audio; recorder: Recorder };
