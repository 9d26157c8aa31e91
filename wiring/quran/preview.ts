import type { World } from '../../dev/world';

/** What the preview uses in place of the tests' stand-ins. */
export function quranPreview(_world: World) {
  return {};
}
