import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { type Gradient, TILE_GRADIENTS } from '../../constants/palettes';
import { useProgress, useRiteSteps } from '../../hooks/guide/useGuide';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { useLargeText } from '../../hooks/useTheme';
import { bundledGuide } from '../../utils/guide/content';
import { progressOf, UNTOUCHED } from '../../utils/guide/progress';
import { Grid } from '../ui/Grid';
import { Hero } from '../ui/Hero';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type TileProps = {
  icon: IconName;
  gradient: Gradient;
  title: string;
  detail: string;
  onPress: () => void;
};

function Tile({ icon, gradient, title, detail, onPress }: TileProps) {
  return (
    <Touchable label={`${title}, ${detail}`} onPress={onPress} style={styles.fill}>
      <Hero gradient={gradient} style={[styles.fill, styles.tile]}>
        <Icon name={icon} size="lg" ink="goldOnGradient" />
        <Text variant="strong" ink="onGradient" align="center">
          {title}
        </Text>
        <Text variant="secondary" ink="onGradient" align="center">
          {detail}
        </Text>
      </Hero>
    </Touchable>
  );
}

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

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.tile,
  },
});
