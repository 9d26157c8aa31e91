import { SECOND_MS } from '../../constants/time';
import type { Stop } from '../../services/liveValue';
import { createSerialQueue } from '../../utils/async/serialQueue';
import type { GuideStore } from './guideStore';

const RETRY_MS = 5 * SECOND_MS;

/** Saves every change to the guide as it happens, and keeps trying while the disk refuses. */
export function startGuideSaving({ guide }: { guide: GuideStore }): Stop {
  const enqueue = createSerialQueue();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function save() {
    void enqueue(async () => {
      if (!stopped) await guide.saveChanges();
    });
  }

  const unsubscribe = guide.subscribe((state, before) => {
    clearTimeout(retry);
    if (state.progress !== before.progress || state.choice !== before.choice) save();
    else if (state.saveFailed) retry = setTimeout(save, RETRY_MS);
  });
  save();

  return () => {
    stopped = true;
    unsubscribe();
    clearTimeout(retry);
  };
}
