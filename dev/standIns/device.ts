import manifest from '../../package.json';
import type { Device } from '../../services/device';
import { liveKnob, type World } from '../world';

export function standInDevice(world: World): Device & { isKeptAwake: () => boolean } {
  let holders = 0;
  return {
    system: world.getState().system,
    languageCode: world.getState().language,
    appVersion: manifest.version,
    active: liveKnob(world, 'active'),
    textScale: liveKnob(world, 'textScale'),
    keepAwake() {
      holders += 1;
      return () => {
        holders -= 1;
      };
    },
    isKeptAwake: () => holders > 0,
  };
}
