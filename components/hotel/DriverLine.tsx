import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCall } from '../../hooks/useOpenLink';
import { useLargeText } from '../../hooks/useTheme';
import { ArabicText } from '../ui/ArabicText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ARABIC_LABELS = {
  address: 'العنوان',
  phone: 'هاتف الفندق',
  gate: 'أقرب باب للحرم',
  position: 'إحداثيات الموقع',
  duty: 'هاتف مسؤول الحملة',
};

type DriverLineProps = { kind: keyof typeof ARABIC_LABELS; value: string };

/** One fact, labelled for the driver in Arabic and for the pilgrim in their own language. */
export function DriverLine({ kind, value }: DriverLineProps) {
  const { t } = useTranslation();
  const call = useCall();
  const stacked = useLargeText();
  const label = t(`hotel.driver.labels.${kind}`);
  const content = (
    <>
      <View style={!stacked && styles.labels}>
        <Text variant="secondary" ink="secondary" align={stacked ? 'center' : 'left'}>
          {label}
        </Text>
        <ArabicText
          ink="primary"
          zoom={0.8}
          align={stacked ? 'center' : 'right'}
          style={styles.arabic}
        >
          {ARABIC_LABELS[kind]}
        </ArabicText>
      </View>
      <Text variant="time" zoom={stacked ? 0.8 : 1} align="center">
        {value}
      </Text>
    </>
  );

  if (kind !== 'phone' && kind !== 'duty') return <View>{content}</View>;
  return (
    <Touchable label={`${label}, ${value}`} onPress={() => call(value)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'center' },
  arabic: { flexGrow: 1 },
});
