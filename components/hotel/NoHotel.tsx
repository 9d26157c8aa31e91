import { useTranslation } from 'react-i18next';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { SpotSources } from './SpotSources';

/** Stands in for any of the hotel's screens until one is saved. */
export function NoHotel() {
  const { t } = useTranslation();
  return (
    <Screen title={t('hotel.title')}>
      <EmptyState title={t('hotel.empty.title')} message={t('hotel.empty.message')}>
        <Divider />
        <SpotSources />
      </EmptyState>
    </Screen>
  );
}
