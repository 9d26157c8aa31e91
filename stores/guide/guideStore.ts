import { createStore } from 'zustand/vanilla';
import type { HajjType, Rite } from '../../constants/rites';
import { storedSetting } from '../../database/settings';
import { loadStepProgress, saveStepProgress } from '../../database/stepProgress';
import {
  type Progress,
  progressOf,
  type StepProgress,
  UNTOUCHED,
  withoutRound,
  withRound,
} from '../../utils/guide/progress';
import type { StoreDeps } from '../storeDeps';

type Choice = { rite: Exclude<Rite, 'voluntary'>; hajjType: HajjType };

type GuideState = { choice: Choice; progress: Progress; saveFailed: boolean };

export type GuideStore = Awaited<ReturnType<typeof openGuideStore>>;

const storedChoice = storedSetting<Choice>('guide', { rite: 'umrah', hajjType: 'temettu' });

/** A tap counts at once, whatever the disk does. `startGuideSaving` makes the disk follow. */
export async function openGuideStore({ services, database }: StoreDeps) {
  let onDisk = {
    choice: await storedChoice.load(database),
    progress: await loadStepProgress(database),
  };
  const store = createStore<GuideState>(() => ({ ...onDisk, saveFailed: false }));

  function change(keys: string[], rule: (before: StepProgress) => StepProgress) {
    const updatedAt = services.clock.now();
    const progress = { ...store.getState().progress };
    for (const key of keys) progress[key] = { ...rule(progressOf(progress, key)), updatedAt };
    store.setState({ progress });
  }

  /** Writes whatever the disk lacks, and says in `saveFailed` how that went. */
  async function saveChanges() {
    const { choice, progress } = store.getState();
    const changed = Object.entries(progress).filter(([key, step]) => step !== onDisk.progress[key]);
    try {
      await saveStepProgress(database, changed);
      if (choice !== onDisk.choice) await storedChoice.save(database, choice);
      onDisk = { choice, progress };
      store.setState({ saveFailed: false });
    } catch {
      store.setState({ saveFailed: true });
    }
  }

  return {
    ...store,
    saveChanges,
    choose: (chosen: Partial<Choice>) =>
      store.setState(({ choice }) => ({ choice: { ...choice, ...chosen } })),
    countRound: (key: string) => change([key], withRound),
    undoRound: (key: string) => change([key], withoutRound),
    markDone: (key: string, done: boolean) => change([key], (before) => ({ ...before, done })),
    clear: (keys: string[]) => change(keys, () => UNTOUCHED),
  };
}
