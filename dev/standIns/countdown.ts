import { createStore } from 'zustand/vanilla';
import type { Countdown } from '../../services/countdown';
import type { CountdownWeek } from '../../utils/countdown/countdownWeek';
import type { World } from '../world';
import { standInClock } from './clock';

export function standInCountdown(world: World) {
  const clock = standInClock(world);
  const stored = createStore<CountdownWeek | null>(() => null);

  function store(week: CountdownWeek | null) {
    stored.setState(week, true);
    return Promise.resolve();
  }

  /** What the lock screen shows at this moment, or null. It needs no running app. */
  function onLockScreen() {
    const week = stored.getState();
    const entry = week?.entries.find(({ at }) => at > clock.now());
    return week && entry ? { ...entry, city: week.city } : null;
  }

  const countdown: Countdown = {
    isAllowed: () => world.getState().liveActivities,
    show: store,
    hide: () => store(null),
  };

  return { ...countdown, stored, onLockScreen };
}
