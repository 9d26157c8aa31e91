import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHijriLabel } from '../../hooks/times/useHijriLabel';
import { useLanguage } from '../../hooks/useLanguage';
import type { CalendarDay } from '../../utils/time/calendarDay';
import { formatSpan, type Span, stepSpan } from '../../utils/time/span';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

type SpanStepperProps = { span: Span; day: CalendarDay; onChange: (day: CalendarDay) => void };

export function SpanStepper({ span, day, onChange }: SpanStepperProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hijri = useHijriLabel(day);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t(`times.previous.${span}`)}
        onPress={() => onChange(stepSpan(span, day, -1))}
      />
      <View accessible aria-live="polite" style={styles.dates}>
        <Text variant="cardTitle" align="center">
          {formatSpan(span, day, language)}
        </Text>
        {span === 'day' && (
          <Text variant="secondary" ink="secondary" align="center">
            {hijri.withYear}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        label={t(`times.next.${span}`)}
        onPress={() => onChange(stepSpan(span, day, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  dates: { flex: 1 },
});
