import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QuietRow } from '../components/alerts/QuietRow';
import { CityClockBanner } from '../components/place/CityClockBanner';
import { PlaceBanner } from '../components/place/PlaceBanner';
import { TimesBrowser } from '../components/times/TimesBrowser';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { usePlaceName } from '../hooks/times/usePrayerTimes';

export function TimesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = usePlaceName();

  return (
    <Screen title={`${t('home.tabs.Times')} · ${city}`}>
      <PlaceBanner tone="fault" />
      <TimesBrowser />
      <CityClockBanner />
      <RowGroup>
        <QuietRow />
        <Row
          icon="bell-cog-outline"
          title={t('times.settings')}
          subtitle={t('times.settingsSummary')}
          onPress={() => navigation.navigate('PrayerSettings')}
        />
      </RowGroup>
    </Screen>
  );
}
