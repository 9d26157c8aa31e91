import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACE } from '../../constants/layout';
import { TILE_GRADIENTS } from '../../constants/palettes';
import { OWN_WORDS } from '../../constants/spokenLanguages';
import { useStores } from '../../hooks/useStores';
import { useLargeText } from '../../hooks/useTheme';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { SpokenText } from './SpokenText';

const LOOKS = {
  opening: { icon: 'microphone-outline', gradient: TILE_GRADIENTS.brown },
  listening: { icon: 'microphone', gradient: TILE_GRADIENTS.green },
  translating: { icon: 'translate', gradient: TILE_GRADIENTS.plum },
  speaking: { icon: 'volume-high', gradient: TILE_GRADIENTS.navy },
} as const;

/** The meter runs from a quiet room up to full scale. */
const METER_RANGE_DB = 60;

type TalkStatusProps = { phase: keyof typeof LOOKS };

/** Whether the app is listening, translating or speaking: in words, an icon and a colour. */
export function TalkStatus({ phase }: TalkStatusProps) {
  const { t } = useTranslation();
  const { interpreter, translateSettings } = useStores();
  const reversed = useStore(interpreter, (state) => state.reversed);
  const { direction } = useStore(translateSettings);
  const largeText = useLargeText();
  const speaker = reversed ? direction.tgtLang : direction.srcLang;
  const listening = phase === 'listening';

  return (
    <Hero gradient={LOOKS[phase].gradient} style={styles.status}>
      <View style={styles.row}>
        <Icon name={LOOKS[phase].icon} size="lg" ink="goldOnGradient" />
        <Text aria-live="polite" variant="cardTitle" ink="onGradient" style={styles.phase}>
          {t(`translate.phases.${phase}`, { language: t(`translate.languages.${speaker}`) })}
        </Text>
      </View>
      {listening && !largeText && (
        <SpokenText language={speaker} variant="time" ink="goldOnGradient" align="center">
          {OWN_WORDS[speaker].speakNow}
        </SpokenText>
      )}
      {listening && <LevelMeter />}
    </Hero>
  );
}

/** Apart from the rest, because it renders ten times a second. */
function LevelMeter() {
  const level = useStore(useStores().interpreter, (state) => state.level);
  return <ProgressBar fraction={Math.max(1 + level / METER_RANGE_DB, 0)} ink="goldOnGradient" />;
}

const styles = StyleSheet.create({
  status: { paddingVertical: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  phase: { flexShrink: 1 },
});
