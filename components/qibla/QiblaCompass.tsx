import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompass } from '../../hooks/qibla/useCompass';
import { useSpokenTurn } from '../../hooks/qibla/useSpokenTurn';
import { useTurn } from '../../hooks/qibla/useTurn';
import { useServices } from '../../hooks/useServices';
import type { Coordinates } from '../../utils/geo/coordinates';
import { formatBearing } from '../../utils/geo/formatBearing';
import { CompassWarning } from '../compass/CompassWarning';
import { Banner } from '../ui/Banner';
import { Dial } from './Dial';
import { TurnHero } from './TurnHero';

type QiblaCompassProps = { position: Coordinates; bearing: number };

/** The dial, and under it the one thing to do next. */
export function QiblaCompass({ position, bearing }: QiblaCompassProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const compass = useCompass(position);
  const turn = useTurn(compass, bearing);
  const { status, heading } = compass;
  const aligned = turn?.way === 'aligned';

  useSpokenTurn(turn);
  useEffect(() => {
    if (aligned) haptics.tap();
  }, [aligned, haptics]);

  return (
    <>
      <Dial bearing={bearing} heading={heading} status={status} aligned={aligned} />
      {(status === 'waiting' || status === 'reliable') && <TurnHero turn={turn} />}
      <CompassWarning status={status} />
      {status === 'absent' && (
        <Banner
          icon="compass-off-outline"
          title={t('qibla.noSensor.title')}
          message={t('qibla.noSensor.message', { bearing: formatBearing(bearing) })}
        />
      )}
    </>
  );
}
