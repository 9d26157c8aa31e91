import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useProgress } from '../../hooks/guide/useGuide';
import { useLargeText } from '../../hooks/useTheme';
import { isOver, progressOf, statusOf } from '../../utils/guide/progress';
import type { Step } from '../../utils/guide/steps';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StepMarker } from './StepMarker';

type StepRowProps = { step: Step; current: boolean };

export const StepRow = memo(function StepRow({ step, current }: StepRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const status = useProgress((progress) => statusOf(progress, step));
  const rounds = useProgress((progress) => progressOf(progress, step.key).rounds);
  const ruling = t(`guide.rulings.${step.ruling}.name`);
  const subtitle =
    status === 'waiting' ? ruling : `${ruling} · ${t(`guide.status.${status}`, { rounds })}`;

  return (
    <Touchable
      label={`${step.title}, ${subtitle}`}
      onPress={() => navigation.navigate('GuideStep', step.address)}
      style={styles.row}
    >
      <StepMarker step={step} over={isOver(status)} current={current} />
      <View style={styles.words}>
        <Text variant="cardTitle" ink={current ? 'primary' : 'text'}>
          {step.title}
        </Text>
        <Text variant="secondary" ink="secondary">
          {subtitle}
        </Text>
      </View>
      {!largeText && <Icon name="chevron-right" ink="secondary" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
