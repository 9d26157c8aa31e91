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
  const language = useLanguage();
  const { cell, primary } = usePalette();

  return (
    <Grid columns={useLargeText() ? 2 : 4}>
      {AMOUNTS.map((own) => {
        const label = formatNumber(own, language);
        const chosen = own === amount;
        return (
          <Touchable
            key={own}
            label={label}
            onPress={() => onChoose(String(own))}
            style={[styles.cell, { backgroundColor: chosen ? primary : cell }]}
          >
            <Text variant="cardTitle" ink={chosen ? 'onPrimary' : 'text'} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', borderRadius: RADIUS.cell },
});
