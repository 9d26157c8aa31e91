import { useTranslation } from 'react-i18next';
import { progressOf } from '../../utils/guide/progress';
import { programmeOf } from '../../utils/guide/steps';
import { useGuideChoice, useProgress, useRiteSteps, useStanding } from './useGuide';

/** Where the pilgrim left off, in a line: `Umre · Umre tavafı · 3 / 7 şavt`. */
export function useGuideBookmark(): string {
  const { t } = useTranslation();
  const { rite, hajjType } = useGuideChoice();
  const { begun, current } = useStanding(useRiteSteps(rite));
  const rounds = useProgress((progress) =>
    current ? progressOf(progress, current.key).rounds : 0,
  );
  if (!begun) return t('guide.notBegun');

  const parts = [
    t(`guide.programmes.${programmeOf(rite, hajjType)}`),
    current?.title ?? t('guide.status.done'),
    rounds > 0 && t('guide.status.counting', { rounds }),
  ];
  return parts.filter(Boolean).join(' · ');
}
