import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useWrite } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { useLargeText } from '../../hooks/useTheme';
import { type CurrencyPair, withCurrency } from '../../utils/currency/convert';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { CurrencyButton } from './CurrencyButton';

type PairCardProps = { pair: CurrencyPair; codes: string[] };

export function PairCard({ pair, codes }: PairCardProps) {
  const { t } = useTranslation();
  const { currencyPair } = useStores();
  const write = useWrite();
  const stacked = useLargeText();

  function choose(side: keyof CurrencyPair, code: string) {
    void write(currencyPair.save(withCurrency(pair, side, code)));
  }

  const buttonFor = (side: keyof CurrencyPair) => (
    <CurrencyButton
      title={t(`currency.${side}`)}
      codes={codes}
      value={pair[side]}
      onChange={(code) => choose(side, code)}
    />
  );

  return (
    <Card style={[styles.card, !stacked && styles.row]}>
      {buttonFor('from')}
      <IconButton
        kind="filled"
        icon={stacked ? 'swap-vertical' : 'swap-horizontal'}
        label={t('currency.swap')}
        onPress={() => choose('from', pair.to)}
      />
      {buttonFor('to')}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.sm },
  row: { flexDirection: 'row' },
});
