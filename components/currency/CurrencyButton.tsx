import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useLanguage } from '../../hooks/useLanguage';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import { currencyName } from '../../utils/currency/currencies';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CurrencyPicker } from './CurrencyPicker';

type CurrencyButtonProps = {
  title: string;
  codes: string[];
  value: string;
  onChange: (code: string) => void;
};

export function CurrencyButton({ title, codes, value, onChange }: CurrencyButtonProps) {
  const { cell } = usePalette();
  const stacked = useLargeText();
  const language = useLanguage();
  const [picking, setPicking] = useState(false);
  const name = currencyName(value, language);

  return (
    <>
      <Touchable
        label={`${title}, ${name}`}
        onPress={() => setPicking(true)}
        style={[styles.button, !stacked && styles.half, { backgroundColor: cell }]}
      >
        <View style={styles.code}>
          <Text variant="time">{value}</Text>
          <Icon name="chevron-down" ink="primary" />
        </View>
        <Text variant="secondary" ink="secondary" align="center">
          {name}
        </Text>
      </Touchable>
      {picking && (
        <CurrencyPicker
          title={title}
          codes={codes}
          value={value}
          onChange={(code) => {
            setPicking(false);
            onChange(code);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', padding: SPACE.sm, borderRadius: RADIUS.cell },
  half: { flex: 1 },
  code: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
