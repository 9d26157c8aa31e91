import { previewBackend } from '../../dev/previewBackend';
import type { World } from '../../dev/world';

/** What the preview uses in place of the tests' stand-ins. */
export function onlinePreview(world: World) {
  return { backend: previewBackend(world) };
}
