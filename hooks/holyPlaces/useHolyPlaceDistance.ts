import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatDistance } from '../../utils/geo/formatDistance';
import type { HolyPlace } from '../../utils/holyPlaces/holyPlace';
import { distanceToPlace } from '../../utils/holyPlaces/whereabouts';
import { useLanguage } from '../useLanguage';
import { useStores } from '../useStores';

/** `Size 1,2 km`, or `Kâbe'ye 5,2 km` while the phone's position is unknown. */
export function useHolyPlaceDistance(place: HolyPlace): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  return useStore(useStores().place, ({ fix }) => {
    const way = distanceToPlace(place, fix);
    return (
      way && t(`places.distanceFrom.${way.from}`, { distance: formatDistance(way.km, language) })
    );
  });
}
