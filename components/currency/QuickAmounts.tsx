import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useLanguage } from '../../hooks/useLanguage';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import { formatNumber } from '../../utils/text/formatNumber';
import { Grid } from '../ui/Grid';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const AMOUNTS = [5, 10, 20, 50, 100, 200, 500, 1000];

type QuickAmountsProps = { amount: number | undefined; onChoose: (typed: string) => void };

export function QuickAmounts({ amount, onChoose }: QuickAmountsProps) {
  return (
    <Grid columns={useLargeText() ? 2 : 4}>
      {AMOUNTS.map((own) => (
        <Cell key={own} amount={own} chosen={own === amount} onChoose={onChoose} />
      ))}
    </Grid>
  );
}

type CellProps = QuickAmountsProps & { amount: number; chosen: boolean };

const Cell = memo(function Cell({ amount, chosen, onChoose }: CellProps) {
  const { cell, primary } = usePalette();
  const label = formatNumber(amount, useLanguage());
  return (
    <Touchable
      label={label}
      onPress={() => onChoose(String(amount))}
      style={[styles.cell, { backgroundColor: chosen ? primary : cell }]}
    >
      <Text variant="cardTitle" ink={chosen ? 'onPrimary' : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', borderRadius: RADIUS.cell },
});
