import { browserSpeaker } from '../../dev/standIns/browserSpeaker';
import { previewRecorder } from '../../dev/standIns/previewRecorder';
import type { World } from '../../dev/world';
import { createAudio } from '../../services/audio';

/** What the preview uses in place of the tests' stand-ins. */
export function quranPreview(world: World) {
  return { audio: createAudio(browserSpeaker()), recorder: previewRecorder(world) };
}
