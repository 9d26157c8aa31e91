import { useTranslation } from 'react-i18next';
import { ROUNDS } from '../../constants/rites';
import { useProgress } from '../../hooks/guide/useGuide';
import { useTurnToStep } from '../../hooks/guide/useTurnToStep';
import { useConfirm } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import {
  canSkip,
  isOver,
  progressOf,
  statusOf,
  stepAfter,
  stepAfterSkipping,
} from '../../utils/guide/progress';
import type { Step } from '../../utils/guide/steps';
import { Button } from '../ui/Button';
import { SideBySide } from '../ui/SideBySide';
import { DoubleTapGuard } from './DoubleTapGuard';

type StepActionsProps = { steps: Step[]; step: Step };

export function StepActions({ steps, step }: StepActionsProps) {
  const { t } = useTranslation();
  const { guide } = useStores();
  const confirm = useConfirm();
  const turnTo = useTurnToStep();
  const status = useProgress((progress) => statusOf(progress, step));
  const next = useProgress((progress) => stepAfter(progress, steps, step));

  async function markDone() {
    const { rounds } = progressOf(guide.getState().progress, step.key);
    const short = step.counter !== undefined && rounds < ROUNDS;
    if (short && !(await confirm(t('guide.askDone', { returnObjects: true, rounds })))) return;
    guide.markDone(step.key, true);
    turnTo(next);
  }

  if (isOver(status)) {
    return (
      <DoubleTapGuard>
        <SideBySide>
          {status === 'done' && (
            <Button
              kind="outline"
              label={t('guide.step.unmark')}
              onPress={() => guide.markDone(step.key, false)}
            />
          )}
          <Button
            label={next ? t('guide.step.carryOn') : t('guide.step.toList')}
            onPress={() => turnTo(next)}
          />
        </SideBySide>
      </DoubleTapGuard>
    );
  }

  const skippable = status === 'waiting' && canSkip(step);
  return (
    <DoubleTapGuard>
      <SideBySide>
        {skippable && (
          <Button
            kind="outline"
            label={t('guide.step.skip')}
            onPress={() => turnTo(stepAfterSkipping(steps, step))}
          />
        )}
        <Button
          icon={skippable ? undefined : 'check'}
          label={t('guide.step.markDone')}
          onPress={() => void markDone()}
        />
      </SideBySide>
    </DoubleTapGuard>
  );
}
