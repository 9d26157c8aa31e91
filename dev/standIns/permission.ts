import type { Permission } from '../../services/permission';
import { changeWhileAway, type World } from '../world';

/** As on a phone, the system's dialog takes the app out of the foreground while it shows. */
export function standInPermission(world: World, name: 'location' | 'notifications' | 'microphone') {
  const permission = (): Promise<Permission> => Promise.resolve(world.getState()[name]);
  return {
    permission,
    requestPermission: async (): Promise<Permission> => {
      const before = await permission();
      if (before === 'unasked' || before === 'denied') {
        changeWhileAway(world, { [name]: world.getState().answer });
      }
      return permission();
    },
  };
}
