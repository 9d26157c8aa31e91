import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TILE_GRADIENTS } from '../../constants/palettes';
import { useProgress, useRiteSteps } from '../../hooks/guide/useGuide';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { useLargeText } from '../../hooks/useTheme';
import { bundledGuide } from '../../utils/guide/content';
import { progressOf, UNTOUCHED } from '../../utils/guide/progress';
import { Grid } from '../ui/Grid';
import { Tile } from '../ui/Tile';

/** Opens the voluntary tawaf that is under way, or else a new one. */
function VoluntaryTawafTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guide } = useStores();
  const steps = useRiteSteps('voluntary');
  const tawaf = steps.find((step) => step.counter);
  const { done, rounds } = useProgress((all) => (tawaf ? progressOf(all, tawaf.key) : UNTOUCHED));
  const summary = bundledGuide().programmes.voluntary.summary[useLanguage()];
  if (!tawaf) return null;

  return (
    <Tile
      icon="rotate-left"
      gradient={TILE_GRADIENTS.teal}
      title={t('guide.programmes.voluntary')}
      detail={rounds > 0 && !done ? t('guide.status.counting', { rounds }) : summary}
      onPress={() => {
        if (done) guide.clear(steps.map((step) => step.key));
        navigation.navigate('GuideStep', tawaf.address);
      }}
    />
  );
}

export function GuideTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Grid columns={useLargeText() ? 1 : 2}>
      <Tile
        icon="hand-back-left"
        gradient={TILE_GRADIENTS.brick}
        title={t('guide.prohibitions.title')}
        detail={t('guide.prohibitions.detail')}
        onPress={() => navigation.navigate('Prohibitions')}
      />
      <VoluntaryTawafTile />
    </Grid>
  );
}
