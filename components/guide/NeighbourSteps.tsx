import { useTranslation } from 'react-i18next';
import { useTurnToStep } from '../../hooks/guide/useTurnToStep';
import type { Step } from '../../utils/guide/steps';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

const SIDES = [
  { side: 'previous', offset: -1, icon: 'arrow-up' },
  { side: 'next', offset: 1, icon: 'arrow-down' },
] as const;

type NeighbourStepsProps = { steps: Step[]; step: Step };

/** For reading on, or back, without marking anything. */
export function NeighbourSteps({ steps, step }: NeighbourStepsProps) {
  const { t } = useTranslation();
  const turnTo = useTurnToStep();
  return (
    <RowGroup>
      {SIDES.map(({ side, offset, icon }) => {
        const neighbour = steps[steps.indexOf(step) + offset];
        if (!neighbour) return null;
        return (
          <Row
            key={side}
            icon={icon}
            title={neighbour.title}
            subtitle={t(`guide.step.${side}`)}
            onPress={() => turnTo(neighbour)}
          />
        );
      })}
    </RowGroup>
  );
}
