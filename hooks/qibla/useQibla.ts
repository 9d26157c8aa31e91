import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { cityName } from '../../utils/cities/city';
import { nearestCity } from '../../utils/cities/nearestCity';
import { lastKnownPosition } from '../../utils/place/lastKnownPosition';
import { placeDoubt } from '../../utils/place/placeDoubt';
import { qiblaFrom } from '../../utils/qibla/qibla';
import { useLivePosition } from '../place/useLivePosition';
import { usePrayerTimes } from '../times/usePrayerTimes';
import { useLanguage } from '../useLanguage';
import { useStores } from '../useStores';

/** The qibla from where the phone is, even when the prayer times follow a chosen city. */
export function useQibla() {
  const language = useLanguage();
  const { place, zone } = usePrayerTimes();
  const earlierFix = useStore(useStores().place, (state) => state.fix);
  const location = useLivePosition();

  const position = location.fix ?? lastKnownPosition(place, earlierFix);
  const measured = location.fix ?? earlierFix;
  const doubt = placeDoubt(place, {
    fix: measured,
    zoneName: zone.name,
    locationAllowed: location.allowed,
  });
  const city = useMemo(
    () => (measured && place.source === 'manual' ? nearestCity(measured) : place.city),
    [measured, place],
  );

  const [wasBeside, setWasBeside] = useState(false);
  const qibla = qiblaFrom(position, wasBeside);
  if (wasBeside !== (qibla.kind === 'beside')) setWasBeside(!wasBeside);

  return {
    /** Null when the pilgrim seems to have travelled, and nothing says where to. */
    qibla: doubt === 'zoneChanged' ? null : qibla,
    position,
    location,
    city: cityName(city, language),
    /** True while the phone has not confirmed that the pilgrim is in that city. */
    isCityAssumed: !measured,
  };
}
