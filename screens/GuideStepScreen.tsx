import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NeighbourSteps } from '../components/guide/NeighbourSteps';
import { StepActions } from '../components/guide/StepActions';
import { StepBody } from '../components/guide/StepBody';
import { SaveToNotesButton } from '../components/notes/SaveToNotesButton';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { RITES } from '../constants/rites';
import { useRiteSteps } from '../hooks/guide/useGuide';
import { useTurnToStep } from '../hooks/guide/useTurnToStep';
import { stepNote } from '../utils/guide/stepNote';
import { type StepAddress, stepKey } from '../utils/guide/steps';

type GuideStepScreenProps = StaticScreenProps<StepAddress>;

export function GuideStepScreen({ route: { params } }: GuideStepScreenProps) {
  const { t } = useTranslation();
  const turnTo = useTurnToStep();
  const steps = useRiteSteps(RITES.find((rite) => rite === params.rite) ?? 'umrah');
  const step = steps.find(({ key }) => key === stepKey(params));

  if (!step) {
    return (
      <Screen title={t('features.Guide.short')}>
        <EmptyState {...t('guide.noSuchStep', { returnObjects: true })}>
          <Button label={t('guide.step.toList')} onPress={turnTo} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      key={step.key}
      title={step.title}
      action={<SaveToNotesButton {...stepNote(step, t)} />}
      footer={<StepActions steps={steps} step={step} />}
    >
      <StepBody steps={steps} step={step} />
      <NeighbourSteps steps={steps} step={step} />
    </Screen>
  );
}
