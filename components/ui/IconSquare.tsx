import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TARGET } from '../../constants/layout';
import type { Ink } from '../../constants/palettes';
import { usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

type IconSquareProps = { icon: IconName; ink?: Ink };

export const IconSquare = memo(function IconSquare({ icon, ink = 'primary' }: IconSquareProps) {
  const { cell } = usePalette();
  return (
    <View style={[styles.square, { backgroundColor: cell }]}>
      <Icon name={icon} ink={ink} />
    </View>
  );
});

const styles = StyleSheet.create({
  square: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.cell,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
