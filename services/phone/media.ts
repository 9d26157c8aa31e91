/// <reference types="expo/types/metro-require" />
import { madeMedia } from '../../utils/media/madeMedia';
import type { Media } from '../../utils/media/media';
import { CHIMES } from '../chimes';

export function bundledMedia(): Media {
  // The folder may be missing. Its alert clips are left out: the native projects hold those.
  const folder = require.context('../../assets/media', false, /\.(json|m4a|jpg)$/);
  return { chimes: CHIMES, ...madeMedia(folder) };
}
