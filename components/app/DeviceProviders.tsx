import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '../../contexts/servicesContext';
import { TextScaleContext } from '../../contexts/themeContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { I18N } from '../../locales/i18n';
import type { Services } from '../../services/services';
import { defaultLanguage } from '../../stores/preferencesStore';

type DeviceProvidersProps = { services: Services; onShown: () => void; children: ReactNode };

/** What any screen needs, even when the database does not open. */
export function DeviceProviders({ services, onShown, children }: DeviceProvidersProps) {
  const textScale = useLiveValue(services.device.textScale);
  return (
    <GestureHandlerRootView onLayout={onShown}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <TextScaleContext value={textScale}>
            <I18nextProvider i18n={I18N[defaultLanguage(services.device)]}>
              {children}
            </I18nextProvider>
          </TextScaleContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
