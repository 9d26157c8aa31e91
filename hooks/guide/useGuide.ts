import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Rite } from '../../constants/rites';
import { bundledGuide } from '../../utils/guide/content';
import { type Progress, type Standing, standingIn } from '../../utils/guide/progress';
import { riteSteps, type Step } from '../../utils/guide/steps';
import { useLanguage } from '../useLanguage';
import { useStores } from '../useStores';

export function useGuideChoice() {
  return useStore(useStores().guide, (guide) => guide.choice);
}

export function useProgress<Picked>(pick: (progress: Progress) => Picked): Picked {
  return useStore(useStores().guide, (guide) => pick(guide.progress));
}

/** For Hajj, the steps of the kind that the pilgrim chose. */
export function useRiteSteps(rite: Rite): Step[] {
  const { hajjType } = useGuideChoice();
  const language = useLanguage();
  return useMemo(
    () => riteSteps(bundledGuide(), { rite, hajjType }, language),
    [rite, hajjType, language],
  );
}

export function useStanding(steps: Step[]): Standing {
  return useProgress(useShallow((progress: Progress) => standingIn(progress, steps)));
}
