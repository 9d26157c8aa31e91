import type { Step } from '../../utils/guide/steps';
import { RowGroup } from '../ui/RowGroup';
import { StepRow } from './StepRow';

type StageListProps = { steps: Step[]; current?: Step };

export function StageList({ steps, current }: StageListProps) {
  const titles = [...new Set(steps.map((step) => step.stageTitle))];
  return titles.map((title) => (
    <RowGroup key={title} title={title}>
      {steps
        .filter((step) => step.stageTitle === title)
        .map((step) => (
          <StepRow key={step.key} step={step} current={step === current} />
        ))}
    </RowGroup>
  ));
}
