import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { PALETTES } from '../../constants/palettes';
import { PRAYER_LIGHTS } from '../../constants/prayers';
import { LightContext, SkylineContext } from '../../contexts/themeContext';
import { useStores } from '../../hooks/useStores';
import { I18N } from '../../locales/i18n';
import { isNearMecca } from '../../utils/geo/nearMecca';

type AppearanceProps = { children: ReactNode };

/** Hands down the language, light and skyline that the settings, hour and place call for. */
export function Appearance({ children }: AppearanceProps) {
  const stores = useStores();
  const preferences = useStore(stores.preferences);
  const times = useStore(stores.times);

  const lightOfHour = times ? PRAYER_LIGHTS[times.interval.previous.prayer] : 'day';
  const light = preferences.light === 'auto' ? lightOfHour : preferences.light;

  return (
    <I18nextProvider i18n={I18N[preferences.language]}>
      <LightContext value={light}>
        <SkylineContext value={times && isNearMecca(times.place.position) ? 'mecca' : 'medina'}>
          <StatusBar style={PALETTES[light].isDark ? 'light' : 'dark'} />
          {children}
        </SkylineContext>
      </LightContext>
    </I18nextProvider>
  );
}
