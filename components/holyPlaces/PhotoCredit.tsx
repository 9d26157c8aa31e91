import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useOpenLink } from '../../hooks/useOpenLink';
import { usePalette } from '../../hooks/useTheme';
import type { Credit } from '../../utils/media/media';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type PhotoCreditProps = { credit: Credit };

export function PhotoCredit({ credit: { author, licence, page } }: PhotoCreditProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const style = [styles.credit, { backgroundColor: usePalette().cell }];
  const label = t('places.credit', { author, licence });
  const words = (
    <Text variant="secondary" ink="secondary" style={styles.words}>
      {label}
    </Text>
  );

  if (!page) return <View style={style}>{words}</View>;
  return (
    <Touchable role="link" label={label} onPress={() => void openLink(page)} style={style}>
      {words}
      <Icon name="open-in-new" size="sm" ink="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1 },
});
