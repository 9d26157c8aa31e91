import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Ink } from '../../constants/palettes';
import { useProgress } from '../../hooks/guide/useGuide';
import { isOver, numberedSteps, statusOf } from '../../utils/guide/progress';
import type { Step } from '../../utils/guide/steps';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

type StepHeadingProps = { steps: Step[]; step: Step; ink: Ink };

export function StepHeading({ steps, step, ink }: StepHeadingProps) {
  const { t } = useTranslation();
  const over = useProgress((progress) => isOver(statusOf(progress, step)));

  return (
    <View style={styles.heading}>
      <Badge label={t(`guide.rulings.${step.ruling}.name`)} />
      {over && <Badge label={t('guide.status.done')} />}
      {step.number !== null && (
        <Text variant="secondary" ink={ink} align="right" style={styles.position}>
          {t('guide.step.position', { number: step.number, total: numberedSteps(steps).length })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  position: { flexGrow: 1 },
});
