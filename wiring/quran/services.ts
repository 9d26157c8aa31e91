import type { Audio } from '../../services/audio';

export type QuranServices = { audio: Audio };
