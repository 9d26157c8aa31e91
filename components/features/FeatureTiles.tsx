import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Feature, FEATURES } from '../../constants/features';
import { RADIUS, SPACE } from '../../constants/layout';
import { useFeature } from '../../hooks/useFeature';
import { useLargeText } from '../../hooks/useTheme';
import { Grid } from '../ui/Grid';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const FeatureTiles = memo(function FeatureTiles() {
  return (
    <Grid columns={useLargeText() ? 2 : 3}>
      {(Object.keys(FEATURES) as Feature[]).map((feature) => (
        <Tile key={feature} feature={feature} />
      ))}
    </Grid>
  );
});

function Tile({ feature }: { feature: Feature }) {
  const { t } = useTranslation();
  const { short, icon, gradient, locked, open } = useFeature(feature);
  return (
    <Touchable
      label={locked ? `${short}, ${t('features.needsCode')}` : short}
      onPress={open}
      style={styles.fill}
    >
      <Hero gradient={gradient} style={[styles.fill, styles.tile]}>
        <Icon name={icon} size="lg" ink="goldOnGradient" />
        <Text variant="strong" ink="onGradient" align="center">
          {short}
        </Text>
        {locked && (
          <View style={styles.lock}>
            <Icon name="lock" size="sm" ink="onGradient" />
          </View>
        )}
      </Hero>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  lock: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
