import { CHIMES } from '../../services/chimes';
import type { Media } from '../../utils/media/media';

/** A build on which `npm run media` has not run. A test adds to the lists before it starts the app. */
export function standInMedia(): Media {
  return { chimes: CHIMES, adhans: [], photos: [] };
}
