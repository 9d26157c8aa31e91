import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TYPE } from '../../constants/typography';
import { useLanguage } from '../../hooks/useLanguage';
import { useTextScale, useTypeStyle } from '../../hooks/useTheme';
import { convert, type Quote } from '../../utils/currency/convert';
import { currencyName } from '../../utils/currency/currencies';
import { formatNumber } from '../../utils/text/formatNumber';
import type { Instant } from '../../utils/time/zone';
import { Hero } from '../ui/Hero';
import { Text } from '../ui/Text';
import { RatesTime } from './RatesTime';

/** At the display size, on a 360-point screen. A longer result shrinks, and never breaks. */
const CHARACTERS_ON_A_LINE = 8;

type ResultHeroProps = { amount: number | undefined; quote: Quote; fetchedAt: Instant };

export function ResultHero({ amount, quote: { from, to, rate }, fetchedAt }: ResultHeroProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const scale = Math.min(useTextScale(), TYPE.display.maxScale);
  // The line keeps its full height, so that the field below stays still while the pilgrim types.
  const { lineHeight } = useTypeStyle('display');

  const result = amount ? formatNumber(convert(amount, rate), language, 2) : '–';
  const zoom = Math.min(1, CHARACTERS_ON_A_LINE / (result.length * scale));

  return (
    <Hero>
      <View accessible aria-live="polite">
        <Text variant="cardTitle" ink="onGradient" align="center">
          {amount
            ? `${formatNumber(amount, language, 2)} ${currencyName(from, language)}`
            : t('currency.enterAmount')}
        </Text>
        <View style={[styles.result, { minHeight: lineHeight }]}>
          <Text variant="display" ink="goldOnGradient" align="center" zoom={zoom}>
            {result}
          </Text>
        </View>
        <Text variant="cardTitle" ink="goldOnGradient" align="center">
          {currencyName(to, language)}
        </Text>
      </View>
      <RatesTime fetchedAt={fetchedAt} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  result: { justifyContent: 'center' },
});
