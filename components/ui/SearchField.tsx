import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

type SearchFieldProps = InputProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.field}>
      <Icon name="magnify" ink="secondary" />
      <Input
        role="searchbox"
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          kind="plain"
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: 2,
    paddingLeft: SPACE.lg,
  },
  input: { flex: 1 },
});
