import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { SHADE_ON_GRADIENT } from '../../constants/palettes';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useLargeText } from '../../hooks/useTheme';
import { dayAt } from '../../utils/time/calendarDay';
import { formatClock, formatDay } from '../../utils/time/format';
import type { Instant } from '../../utils/time/zone';
import { Text } from '../ui/Text';

type RatesTimeProps = { fetchedAt: Instant };

/** It stands on the hero. With large text it gives way to the keyboard, so the result stays in view. */
export function RatesTime({ fetchedAt }: RatesTimeProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const zone = useServices().clock.zone();
  const largeText = useLargeText();
  if (useKeyboardShown() && largeText) return null;

  return (
    <View style={styles.pill}>
      <Text variant="label" ink="onGradient" align="center">
        {t('currency.ratesFrom', {
          day: formatDay(dayAt(fetchedAt, zone), 'dayMonth', language),
          time: formatClock(fetchedAt, zone),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: SHADE_ON_GRADIENT,
  },
});
