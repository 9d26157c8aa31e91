import { useEffect } from 'react';
import { useStores } from '../useStores';

export function useMarkViewed(placeId: string | undefined): void {
  const { holyPlaces } = useStores();
  useEffect(() => {
    // The pilgrim asked for no save, so a full disk is no reason to interrupt their reading.
    if (placeId) holyPlaces.save({ lastViewedId: placeId }).catch(() => undefined);
  }, [holyPlaces, placeId]);
}
