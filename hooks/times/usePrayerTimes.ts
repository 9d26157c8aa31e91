import { useStore } from 'zustand';
import type { PrayerTimes } from '../../stores/times/timesStore';
import { cityName } from '../../utils/cities/city';
import { useLanguage } from '../useLanguage';
import { useStores } from '../useStores';

export function usePrayerTimes(): PrayerTimes {
  const times = useStore(useStores().times);
  if (!times) throw new Error('Prayer times are available only behind the PlaceGate.');
  return times;
}

export function usePlaceName(): string {
  return cityName(usePrayerTimes().place.city, useLanguage());
}
