import { useTranslation } from 'react-i18next';
import { useProgress } from '../../hooks/guide/useGuide';
import { statusOf } from '../../utils/guide/progress';
import type { Step } from '../../utils/guide/steps';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CounterCard } from './CounterCard';
import { MarkedLine } from './MarkedLine';
import { StepHeading } from './StepHeading';
import { SupplicationCard } from './SupplicationCard';
import { UnsavedBanner } from './UnsavedBanner';
import { WhenHero } from './WhenHero';

type StepBodyProps = { steps: Step[]; step: Step };

export function StepBody({ steps, step }: StepBodyProps) {
  const { t } = useTranslation();
  const status = useProgress((progress) => statusOf(progress, step));
  const hasCounter = step.counter !== undefined && status !== 'doneEarly';
  // The last round is when a pilgrim is tempted to a haircut. Until then the counter comes first.
  const warningLeads = hasCounter && status === 'done';
  const warning = !!step.warning && <Banner icon="alert" message={step.warning} />;
  // A pilgrim who is under way needs the words to say, and no longer the instructions.
  const underWay = status === 'counting';
  const supplications = step.supplications.map((supplication) => (
    <SupplicationCard key={supplication.id} supplication={supplication} />
  ));

  return (
    <>
      {status === 'doneEarly' && <Banner icon="check-circle" message={t('guide.step.doneEarly')} />}
      {warningLeads && warning}
      {hasCounter ? (
        <CounterCard steps={steps} step={step} />
      ) : (
        <WhenHero
          step={step}
          heading={<StepHeading steps={steps} step={step} ink="onGradient" />}
        />
      )}
      <UnsavedBanner />
      {!warningLeads && warning}
      {underWay && supplications}
      {hasCounter && <WhenHero step={step} />}
      <Card title={t('guide.step.todo')}>
        {step.todo.map((paragraph, index) => (
          <MarkedLine key={index} mark={<Badge label={String(index + 1)} />}>
            {paragraph}
          </MarkedLine>
        ))}
      </Card>
      {step.intention && <SupplicationCard supplication={step.intention} />}
      {!underWay && supplications}
      <Card title={t('guide.step.women')}>
        {step.women.map((paragraph, index) => (
          <Text key={index}>{paragraph}</Text>
        ))}
      </Card>
    </>
  );
}
