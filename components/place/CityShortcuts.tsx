import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFollowPhone } from '../../hooks/place/useFollowPhone';
import { useStores } from '../../hooks/useStores';
import type { City } from '../../utils/cities/city';
import { MECCA, MEDINA } from '../../utils/cities/holyCities';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { CityRow } from './CityRow';

type CityShortcutsProps = { onChoose: (city: City) => void; onLocated: () => void };

export function CityShortcuts({ onChoose, onLocated }: CityShortcutsProps) {
  const { t } = useTranslation();
  const homeCity = useStore(useStores().place, (state) => state.homeCity);
  const { followPhone, label } = useFollowPhone();

  async function locate() {
    if (await followPhone()) onLocated();
  }

  return (
    <RowGroup title={t('location.shortcuts')}>
      <CityRow icon="cube" city={MECCA} onChoose={onChoose} />
      <CityRow icon="mosque" city={MEDINA} onChoose={onChoose} />
      {homeCity && <CityRow icon="home" city={homeCity} onChoose={onChoose} />}
      <Row
        icon="crosshairs-gps"
        title={label}
        subtitle={t('location.followsYou')}
        onPress={() => void locate()}
      />
    </RowGroup>
  );
}
