import { refikSystem } from '../../modules/refik-system';
import type { Countdown } from '../countdown';

export const phoneCountdown: Countdown = {
  isAllowed: () => refikSystem()?.isCountdownAllowed() ?? false,
  show: async (week) => refikSystem()?.showCountdown(JSON.stringify(week)),
  hide: async () => refikSystem()?.hideCountdown(),
};
