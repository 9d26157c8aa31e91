import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE, TARGET } from '../../constants/layout';
import { useLargeText } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = { title?: string; back: boolean; action?: ReactNode };

export function ScreenHeader({ title, back, action }: ScreenHeaderProps) {
  const largeText = useLargeText();
  const hasButton = back || action !== undefined;
  // An empty side only centres the title, and large text needs its room.
  const balanced = !largeText && hasButton;
  return (
    <View style={styles.header}>
      <View style={(balanced || back) && styles.side}>{back && <BackButton />}</View>
      <View style={[styles.title, largeText && styles.offButton]}>
        {title !== undefined && (
          <Text role="heading" variant="title" align={largeText ? 'left' : 'center'}>
            {title}
          </Text>
        )}
      </View>
      <View style={(balanced || !!action) && styles.side}>{action}</View>
    </View>
  );
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.sm,
  },
  side: { minWidth: TARGET },
  offButton: { marginLeft: SPACE.xs, marginRight: -SPACE.xs },
  title: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
});
