import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHijriLabel } from '../../hooks/times/useHijriLabel';
import { usePlaceName, usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import { useLanguage } from '../../hooks/useLanguage';
import { useLargeText } from '../../hooks/useTheme';
import { formatDay } from '../../utils/time/format';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { today } = usePrayerTimes();
  const city = usePlaceName();
  const hijri = useHijriLabel(today);
  const between = useLargeText() ? '\n' : ' · ';
  const dates = formatDay(today, 'withWeekday', language) + between + hijri.short;

  return (
    <View style={styles.header}>
      <Touchable
        label={`${t('location.changeCity', { city })}. ${dates}`}
        onPress={() => navigation.navigate('CitySearch')}
        style={styles.place}
      >
        <View style={styles.city}>
          <Icon name="map-marker" />
          <Text variant="title" style={styles.name}>
            {city}
          </Text>
          <Icon name="chevron-down" />
        </View>
        <Text variant="label">{dates}</Text>
      </Touchable>
      <IconButton
        icon="bell-ring-outline"
        label={t('times.settings')}
        onPress={() => navigation.navigate('PrayerSettings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACE.sm },
  place: { flex: 1 },
  city: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginLeft: -SPACE.xs },
  name: { flexShrink: 1 },
});
