import { browserSpeaker } from '../../dev/standIns/browserSpeaker';
import type { World } from '../../dev/world';
import { createAudio } from '../../services/audio';

/** What the preview uses in place of the tests' stand-ins. */
export function quranPreview(_world: World) {
  return { audio: createAudio(browserSpeaker()) };
}
