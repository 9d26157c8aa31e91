import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalkingRoute } from '../../hooks/hotel/useWalkingRoute';
import { useMapAvailable } from '../../hooks/place/useMapAvailable';
import { distanceKm, type Fix } from '../../utils/geo/coordinates';
import type { Hotel } from '../../utils/hotel/hotel';
import { walkLeft } from '../../utils/hotel/walkLeft';
import { MapCard } from '../map/MapCard';
import { FailureBanner } from '../online/FailureBanner';
import { Segmented } from '../ui/Segmented';
import { ArrowCard } from './ArrowCard';
import { DistanceHero } from './DistanceHero';
import { FarHotelBanner } from './FarHotelBanner';
import { RoughFixBanner } from './RoughFixBanner';

const VIEWS = ['map', 'arrow'] as const;

type GuidanceProps = { hotel: Hotel; fix: Fix; walking: WalkingRoute };

function arrowNote({ online, loading }: WalkingRoute) {
  if (!online) return 'offline';
  return loading ? 'loading' : 'plain';
}

/** The arrow needs no connection, so it shows at once and whenever there is no route to draw. */
export function Guidance({ hotel, fix, walking }: GuidanceProps) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('map');
  const { route, failure, askFrom } = walking;
  const canDraw = useMapAvailable() && route !== null;
  const walk = route && walkLeft(route, fix);
  // A route starts and ends on the nearest street, so it can stop short of the door.
  const km = Math.max(distanceKm(fix, hotel), walk?.km ?? 0);

  return (
    <>
      <FarHotelBanner from={fix} hotel={hotel} />
      <DistanceHero
        hotelName={hotel.name}
        km={km}
        caption={walk ? t('hotel.way.minutes', { minutes: walk.minutes }) : t('hotel.way.straight')}
      />
      <RoughFixBanner fix={fix} />
      {canDraw && (
        <Segmented
          label={t('hotel.way.view')}
          options={VIEWS.map((value) => ({ value, label: t(`hotel.way.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {canDraw && view === 'map' ? (
        <MapCard
          label={t('hotel.way.map')}
          around={[fix, hotel, ...route.points]}
          pin={hotel}
          route={route.points}
          showsPosition
        />
      ) : (
        <ArrowCard from={fix} to={hotel} note={t(`hotel.way.notes.${arrowNote(walking)}`)} />
      )}
      <FailureBanner failure={failure} onRetry={() => void askFrom(fix)} />
    </>
  );
}
