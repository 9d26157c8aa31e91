import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Feature, FEATURES } from '../../constants/features';
import { useFeature } from '../../hooks/useFeature';
import { useLargeText } from '../../hooks/useTheme';
import { Grid } from '../ui/Grid';
import { Tile } from '../ui/Tile';

export const FeatureTiles = memo(function FeatureTiles() {
  return (
    <Grid columns={useLargeText() ? 2 : 3}>
      {(Object.keys(FEATURES) as Feature[]).map((feature) => (
        <FeatureTile key={feature} feature={feature} />
      ))}
    </Grid>
  );
});

function FeatureTile({ feature }: { feature: Feature }) {
  const { t } = useTranslation();
  const { short, icon, gradient, locked, open } = useFeature(feature);
  return (
    <Tile
      icon={icon}
      gradient={gradient}
      title={short}
      lock={locked ? t('features.needsCode') : undefined}
      onPress={open}
    />
  );
}
