import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { type Prayer, PRAYER_ICONS } from '../../constants/prayers';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useLargeText } from '../../hooks/useTheme';
import type { AlertChoice } from '../../utils/alerts/choices';
import { soundOf } from '../../utils/alerts/sounds';
import { Icon } from '../ui/Icon';
import { IconSquare } from '../ui/IconSquare';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type AlertHeadingProps = {
  prayer: Prayer;
  choice: AlertChoice;
  unfolded: boolean;
  onPress: () => void;
};

export function AlertHeading({ prayer, choice, unfolded, onPress }: AlertHeadingProps) {
  const { t } = useTranslation();
  const { media } = useServices();
  const language = useLanguage();
  const largeText = useLargeText();

  const name = t(`common.prayers.${prayer}`);
  const minutes = choice.offsetMin;
  const when = minutes > 0 ? t('alerts.offset.before', { minutes }) : t('alerts.offset.onTime');
  const sound = soundOf(prayer, choice, media).name[language];
  const summary = choice.enabled ? `${when} · ${sound}` : t('alerts.off');

  return (
    <Touchable
      label={`${name}, ${summary}`}
      aria-expanded={unfolded}
      onPress={onPress}
      style={styles.heading}
    >
      {!largeText && <IconSquare icon={PRAYER_ICONS[prayer]} />}
      <View style={styles.words}>
        <View style={styles.name}>
          <Text variant="cardTitle">{name}</Text>
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} ink="secondary" />
        </View>
        <Text variant="secondary" ink="secondary">
          {unfolded && choice.enabled ? when : summary}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
