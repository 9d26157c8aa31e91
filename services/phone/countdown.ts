import { refikSystem } from '../../modules/refik-system';
import { createSerialQueue } from '../../utils/async/serialQueue';
import type { Countdown } from '../countdown';

/** iOS runs the calls side by side, where an earlier one could have the last word. */
const enqueue = createSerialQueue();

export const phoneCountdown: Countdown = {
  isAllowed: () => refikSystem()?.isCountdownAllowed() ?? false,
  show: (week) => enqueue(async () => refikSystem()?.showCountdown(JSON.stringify(week))),
  hide: () => enqueue(async () => refikSystem()?.hideCountdown()),
};
