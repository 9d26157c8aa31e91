import type { LocationService } from '../../services/location';
import type { Fix } from '../../utils/geo/coordinates';
import type { Knobs, World } from '../world';
import { standInPermission } from './permission';

function fixIn({ lat, lon, accuracyM, gps, location }: Knobs): Fix | null {
  return gps && location === 'granted' ? { lat, lon, accuracyM } : null;
}

export function standInLocation(world: World): LocationService & { isWatched: () => boolean } {
  const watchers = new Set<(fix: Fix) => void>();

  world.subscribe((knobs, before) => {
    const fix = fixIn(knobs);
    const moved = JSON.stringify(fix) !== JSON.stringify(fixIn(before));
    if (fix && moved) watchers.forEach((watcher) => watcher(fix));
  });

  return {
    ...standInPermission(world, 'location'),
    currentFix: () =>
      new Promise((resolve) => {
        const fix = fixIn(world.getState());
        if (fix) resolve(fix);
      }),
    watchFixes(onFix) {
      watchers.add(onFix);
      const fix = fixIn(world.getState());
      if (fix) onFix(fix);
      return () => watchers.delete(onFix);
    },
    isWatched: () => watchers.size > 0,
  };
}
