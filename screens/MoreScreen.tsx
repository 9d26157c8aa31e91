import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GuestCodeRow } from '../components/access/GuestCodeRow';
import { FeatureRow } from '../components/features/FeatureRow';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('home.tabs.More')}>
      <RowGroup title={t('home.travelTools')}>
        <FeatureRow feature="Hotel" />
        <FeatureRow feature="Translate" />
        <FeatureRow feature="Currency" />
        <FeatureRow feature="Assistant" />
        <FeatureRow feature="Notes" />
      </RowGroup>
      <RowGroup title={t('home.agencyAndApp')}>
        <FeatureRow feature="Contact" />
        <GuestCodeRow />
        <Row
          icon="cog"
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          onPress={() => navigation.navigate('Settings')}
        />
        <Row
          icon="information"
          title={t('about.title')}
          subtitle={t('about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
