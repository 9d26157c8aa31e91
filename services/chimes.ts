import { alertFileOf } from '../utils/media/madeMedia';
import type { Asset, Media, BundledSound } from '../utils/media/media';

function chime(id: string, name: BundledSound['name'], recording: unknown): BundledSound {
  return { id, name, alertFile: alertFileOf(id), recording: recording as Asset };
}

/** Made by `npm run chimes`. The first is the default. */
export const CHIMES: Media['chimes'] = [
  chime(
    'chime_calm',
    { tr: 'Huzur tınısı', en: 'Calm chime' },
    require('../assets/sounds/chime_calm.wav'),
  ),
  chime(
    'chime_dawn',
    { tr: 'Seher tınısı', en: 'Dawn chime' },
    require('../assets/sounds/chime_dawn.wav'),
  ),
  chime(
    'chime_drops',
    { tr: 'Su damlası', en: 'Water drops' },
    require('../assets/sounds/chime_drops.wav'),
  ),
];
