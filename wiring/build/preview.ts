import type { World } from '../../dev/world';
import { bundledMedia } from '../../services/phone/media';

/** What the preview uses in place of the tests' stand-ins. */
export function buildPreview(_world: World) {
  return { media: bundledMedia() };
}
