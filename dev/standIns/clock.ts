import type { Clock } from '../../services/clock';
import { namedZone } from '../../utils/time/zone';
import type { World } from '../world';

export function standInClock(world: World): Clock {
  return {
    now: () => Date.now() + world.getState().clockShiftMs,
    zone: () => namedZone(world.getState().zone),
  };
}
