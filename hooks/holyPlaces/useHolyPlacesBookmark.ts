import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { findHolyPlace } from '../../utils/holyPlaces/catalogue';
import { useLanguage } from '../useLanguage';
import { useStores } from '../useStores';

/** The place that was last viewed, or an invitation to begin. */
export function useHolyPlacesBookmark(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { lastViewedId } = useStore(useStores().holyPlaces);
  const place = lastViewedId === null ? undefined : findHolyPlace(lastViewedId);
  return place ? t('places.lastViewed', { name: place.name[language] }) : t('places.begin');
}
