import { useTranslation } from 'react-i18next';
import { AssumedCityBanner } from '../components/qibla/AssumedCityBanner';
import { BlankDial } from '../components/qibla/BlankDial';
import { Horizon, TallSky } from '../components/qibla/Horizon';
import { NearKaabaCard } from '../components/qibla/NearKaabaCard';
import { QiblaCompass } from '../components/qibla/QiblaCompass';
import { QiblaFigures } from '../components/qibla/QiblaFigures';
import { QiblaHelp } from '../components/qibla/QiblaHelp';
import { Screen } from '../components/ui/Screen';
import { useQibla } from '../hooks/qibla/useQibla';

export function QiblaScreen() {
  const { t } = useTranslation();
  const { qibla, position, location, city, isCityAssumed } = useQibla();

  return (
    <Screen title={t('qibla.title', { city })} action={<QiblaHelp />} backdrop={<TallSky />}>
      {qibla?.kind === 'known' ? (
        <>
          <QiblaCompass position={position} bearing={qibla.bearing} />
          <QiblaFigures position={position} bearing={qibla.bearing} km={qibla.km} />
          {isCityAssumed && <AssumedCityBanner city={city} location={location} />}
        </>
      ) : (
        <>
          <BlankDial />
          {qibla ? (
            <NearKaabaCard qibla={qibla} location={location} />
          ) : (
            <AssumedCityBanner inDoubt city={city} location={location} />
          )}
        </>
      )}
      <Horizon />
    </Screen>
  );
}
