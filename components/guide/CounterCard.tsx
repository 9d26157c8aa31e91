import { useTranslation } from 'react-i18next';
import { ROUNDS } from '../../constants/rites';
import { useProgress } from '../../hooks/guide/useGuide';
import { useRoundCounter } from '../../hooks/guide/useRoundCounter';
import { roundAdvice } from '../../utils/guide/roundAdvice';
import type { Step } from '../../utils/guide/steps';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SideBySide } from '../ui/SideBySide';
import { Text } from '../ui/Text';
import { CounterDial } from './CounterDial';
import { StepHeading } from './StepHeading';

type CounterCardProps = { steps: Step[]; step: Step };

export function CounterCard({ steps, step }: CounterCardProps) {
  const { t } = useTranslation();
  const { rounds, done, tappedTwice, count, undo, reset } = useRoundCounter(step.key);
  const advice = useProgress((progress) => roundAdvice(progress, steps, step));
  const full = rounds === ROUNDS;

  return (
    <Card>
      <StepHeading steps={steps} step={step} ink="secondary" />
      <CounterDial rounds={rounds} onPress={count} />
      {tappedTwice && (
        <Text role="alert" variant="strong" ink="error" align="center">
          {t('guide.counter.tappedTwice')}
        </Text>
      )}
      {done && !full ? (
        <Text align="center">{t('guide.counter.markedDone')}</Text>
      ) : (
        <Text aria-live="polite" align="center">
          <Text variant="strong">
            {full ? t('guide.counter.allDone') : t('guide.counter.round', { round: rounds + 1 })}
          </Text>{' '}
          {t(`guide.advice.${advice}`)}
        </Text>
      )}
      <SideBySide>
        <Button
          kind={tappedTwice ? 'filled' : 'outline'}
          icon="undo"
          label={t('guide.counter.undo')}
          disabled={rounds === 0}
          onPress={undo}
        />
        <Button
          kind="outline"
          icon="restart"
          label={t('guide.counter.reset')}
          disabled={rounds === 0}
          onPress={() => void reset()}
        />
      </SideBySide>
    </Card>
  );
}
