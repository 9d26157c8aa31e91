import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CURRENCIES } from '../../constants/currencies';
import { RADIUS, SPACE } from '../../constants/layout';
import { SHADE_ON_GRADIENT } from '../../constants/palettes';
import { TYPE } from '../../constants/typography';
import { useLanguage } from '../../hooks/useLanguage';
import { useTextScale } from '../../hooks/useTheme';
import { convert, formatRate, type Quote } from '../../utils/currency/convert';
import { formatNumber } from '../../utils/text/formatNumber';
import { Hero } from '../ui/Hero';
import { Text } from '../ui/Text';

/** At the display size, on a 360-point screen. A longer result shrinks, and never breaks. */
const DIGITS_ON_A_LINE = 7.5;

type ResultHeroProps = { amount: number | undefined; quote: Quote };

export function ResultHero({ amount, quote: { from, to, rate } }: ResultHeroProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const scale = Math.min(useTextScale(), TYPE.display.maxScale);

  const nameOf = (code: string) => CURRENCIES[code]?.[language] ?? code;
  const result = amount ? formatNumber(convert(amount, rate), language, 2) : '–';

  return (
    <Hero style={styles.hero}>
      <View accessible aria-live="polite">
        <Text variant="cardTitle" ink="onGradient" align="center">
          {amount
            ? `${formatNumber(amount, language, 2)} ${nameOf(from)}`
            : t('currency.enterAmount')}
        </Text>
        {/* Its height is fixed, so that the field below stays still while the pilgrim types. */}
        <View
          style={[
            styles.result,
            { minHeight: Math.ceil(TYPE.display.size * TYPE.display.leading * scale) },
          ]}
        >
          <Text
            variant="display"
            ink="goldOnGradient"
            align="center"
            zoom={Math.min(1, DIGITS_ON_A_LINE / (result.length * scale))}
          >
            {result}
          </Text>
        </View>
        <Text variant="cardTitle" ink="goldOnGradient" align="center">
          {nameOf(to)}
        </Text>
      </View>
      <View style={styles.rate}>
        <Text variant="label" ink="onGradient" align="center">
          {`1 ${from} = ${formatRate(rate, language)}\u00a0${to}`}
        </Text>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.md },
  result: { justifyContent: 'center' },
  rate: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: SHADE_ON_GRADIENT,
  },
});
