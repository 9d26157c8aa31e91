import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Fix } from '../utils/geo/coordinates';
import { useInSight } from './useInSight';
import { useServices } from './useServices';
import { useStores } from './useStores';

export type LivePosition = {
  /** Null until the phone gives one, and again once the screen is out of sight. */
  fix: Fix | null;
  allowed: boolean;
  /** For a button: it asks again, or opens the system's settings if the app can no longer ask. */
  allow: { label: string; onPress: () => void };
};

/** Follows the phone while the screen is in sight. Each opening of the screen asks for permission. */
export function useLivePosition(): LivePosition {
  const { t } = useTranslation();
  const { links, location } = useServices();
  const { place } = useStores();
  const inSight = useInSight();
  const permission = useStore(place, (state) => state.permission);
  const [fix, setFix] = useState<Fix | null>(null);
  const allowed = permission === 'granted';

  // Tied to focus alone: the dialog itself takes the app out of the foreground and back.
  useFocusEffect(
    useCallback(() => {
      if (place.getState().permission !== 'granted') void place.askPermission();
    }, [place]),
  );

  useEffect(() => {
    if (!inSight || !allowed) return;
    const stop = location.watchFixes((latest) => {
      setFix(latest);
      place.noteFix(latest);
    });
    return () => {
      stop();
      setFix(null);
    };
  }, [inSight, allowed, location, place]);

  const allow =
    permission === 'blocked'
      ? { label: t('common.openSettings'), onPress: () => void links.openAppSettings() }
      : { label: t('qibla.allowLocation'), onPress: () => void place.askPermission() };
  return { fix, allowed, allow };
}
