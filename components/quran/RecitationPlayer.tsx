import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../../constants/layout';
import { usePlayer } from '../../hooks/quran/usePlayer';
import { useLargeText } from '../../hooks/useTheme';
import { verseOf } from '../../utils/quran/tracks';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type RecitationPlayerProps = {
  /** The surah that is open behind the player, if one is. */
  surah?: number;
  /** Brings that surah's recited verse into view. */
  onShow?: () => void;
};

export function RecitationPlayer({ surah, onShow }: RecitationPlayerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const player = usePlayer(surah, onShow);
  const { track, title, detail, fault, sounding } = player;

  function showVerse() {
    if (track.surah === surah) onShow?.();
    else navigation.navigate('Surah', verseOf(track));
  }

  return (
    <Card style={[styles.player, largeText && styles.stacked]}>
      <Touchable
        label={`${title}, ${detail}`}
        onPress={showVerse}
        style={[styles.words, largeText ? styles.centred : styles.fill]}
      >
        {!(largeText && fault) && <Text variant="strong">{title}</Text>}
        {(!largeText || !!fault) && (
          <Text aria-live="polite" variant="secondary" ink={fault ? 'error' : 'secondary'}>
            {detail}
          </Text>
        )}
      </Touchable>
      {fault === 'failed' ? (
        <Chips chips={[{ label: t('common.retry'), icon: 'refresh', onPress: player.toggle }]} />
      ) : (
        <View style={[styles.controls, largeText && styles.spread]}>
          <IconButton kind="plain" icon="skip-previous" {...player.previous} />
          <IconButton
            kind="filled"
            icon={sounding ? 'pause' : 'play'}
            label={t(sounding ? 'quran.player.pause' : 'quran.player.play')}
            disabled={fault === 'offline'}
            onPress={player.toggle}
          />
          <IconButton kind="plain" icon="skip-next" {...player.next} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginHorizontal: -SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.raised,
  },
  stacked: { flexDirection: 'column' },
  words: { justifyContent: 'center', paddingHorizontal: SPACE.md },
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
  controls: { flexDirection: 'row', gap: SPACE.xs },
  spread: { gap: SPACE.xxl },
});
