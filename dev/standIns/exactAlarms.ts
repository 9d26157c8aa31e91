import type { ExactAlarms } from '../../services/exactAlarms';
import { changeWhileAway, type World } from '../world';

export function standInExactAlarms(world: World): ExactAlarms {
  return {
    areAllowed: () => world.getState().system === 'ios' || world.getState().exactAlarms,
    openSettings() {
      changeWhileAway(world, { exactAlarms: world.getState().answer === 'granted' });
      return Promise.resolve();
    },
  };
}
