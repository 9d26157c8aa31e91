import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Feature } from '../../constants/features';
import { RADIUS, SPACE } from '../../constants/layout';
import { SHADE_ON_GRADIENT } from '../../constants/palettes';
import { useFeature } from '../../hooks/useFeature';
import { useLargeText } from '../../hooks/useTheme';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type LibraryTileProps = {
  feature: Feature;
  /** Where the pilgrim left off, or where they would begin. */
  bookmark: string;
};

export function LibraryTile({ feature, bookmark }: LibraryTileProps) {
  const { t } = useTranslation();
  const { title, summary, icon, gradient, locked, open } = useFeature(feature);
  const largeText = useLargeText();
  const status = locked ? t('features.needsCode') : bookmark;

  return (
    <Touchable label={`${title}, ${status}`} onPress={open} style={styles.fill}>
      <Hero gradient={gradient} style={[styles.fill, styles.tile]}>
        <View style={[styles.fill, styles.top]}>
          {!largeText && <Icon name={icon} size="xl" ink="goldOnGradient" />}
          <View style={styles.words}>
            <Text variant="time" ink="onGradient">
              {title}
            </Text>
            <Text ink="onGradient">{summary}</Text>
          </View>
        </View>
        <View style={styles.status}>
          <Icon name={locked ? 'lock' : 'bookmark'} ink="goldOnGradient" />
          <Text variant="label" ink="goldOnGradient" style={styles.words}>
            {status}
          </Text>
          <Icon name="chevron-right" ink="goldOnGradient" />
        </View>
      </Hero>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingHorizontal: SPACE.xs },
  words: { flex: 1 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.cell,
    backgroundColor: SHADE_ON_GRADIENT,
  },
});
