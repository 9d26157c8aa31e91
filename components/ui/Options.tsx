import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type OptionsProps<Value> = {
  title: string;
  options: readonly { value: Value; label: string; detail?: string; picture?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A list of choices, of which one is chosen. */
export function Options<Value>({ title, options, value, onChange }: OptionsProps<Value>) {
  const { cell } = usePalette();
  return (
    <View role="radiogroup" aria-label={title}>
      {options.map(({ value: own, label, detail, picture }) => {
        const chosen = own === value;
        return (
          <Touchable
            key={label}
            role="radio"
            label={detail ? `${label}, ${detail}` : label}
            aria-checked={chosen}
            onPress={() => onChange(own)}
            style={[styles.option, chosen && { backgroundColor: cell }]}
          >
            <Icon
              name={chosen ? 'check-circle' : 'circle-outline'}
              ink={chosen ? 'primary' : 'secondary'}
            />
            <View style={styles.words}>
              <Text variant="strong">{label}</Text>
              {!!detail && (
                <Text variant="secondary" ink="secondary">
                  {detail}
                </Text>
              )}
            </View>
            {picture}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.cell,
  },
  words: { flex: 1 },
});
