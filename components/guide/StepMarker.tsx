import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import type { Step } from '../../utils/guide/steps';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type StepMarkerProps = { step: Step; over: boolean; current: boolean };

function symbolOf({ step, over }: StepMarkerProps) {
  if (over) return <Icon name="check-bold" ink="onPrimary" />;
  if (step.optional) return <Icon name="call-split" ink="primary" />;
  if (step.number === null) return <Icon name="bag-suitcase" ink="primary" />;
  return (
    <Text variant="cardTitle" ink="primary">
      {step.number}
    </Text>
  );
}

export function StepMarker(props: StepMarkerProps) {
  const { primary, cell } = usePalette();
  const backgroundColor = props.over ? primary : cell;
  const borderColor = props.current ? primary : backgroundColor;
  return <View style={[styles.marker, { backgroundColor, borderColor }]}>{symbolOf(props)}</View>;
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 46,
    minHeight: 46,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
