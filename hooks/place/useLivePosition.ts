import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Fix } from '../../utils/geo/coordinates';
import { useSettingsAction } from '../useSettingsAction';
import { useStores } from '../useStores';
import { useLiveFix } from './useLiveFix';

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
  const openSettings = useSettingsAction();
  const { place } = useStores();
  const permission = useStore(place, (state) => state.permission);
  const fix = useLiveFix();

  // Tied to focus alone: the dialog itself takes the app out of the foreground and back.
  useFocusEffect(
    useCallback(() => {
      if (place.getState().permission !== 'granted') void place.askPermission();
    }, [place]),
  );

  const allow =
    permission === 'blocked'
      ? openSettings
      : { label: t('qibla.allowLocation'), onPress: () => void place.askPermission() };
  return { fix, allowed: permission === 'granted', allow };
}
