import { hide as hideSplash } from 'expo-splash-screen';
import { AdhanBar } from './components/alerts/AdhanBar';
import { Appearance } from './components/app/Appearance';
import { DeviceProviders } from './components/app/DeviceProviders';
import { ConfirmDialog } from './components/ui/ConfirmDialog';
import { Toast } from './components/ui/Toast';
import { SessionContext } from './contexts/sessionContext';
import { useAppFonts } from './hooks/useAppFonts';
import { useOpenSession } from './hooks/useOpenSession';
import { Navigator } from './navigation/Navigator';
import { StorageFailureScreen } from './screens/StorageFailureScreen';
import type { Services } from './services/services';

type AppProps = { services: Services };

export function App({ services }: AppProps) {
  const fontsReady = useAppFonts();
  const { session, failure, retry } = useOpenSession(services);
  if (!fontsReady || (!session && !failure)) return null;

  return (
    <DeviceProviders services={services} onShown={hideSplash}>
      {failure !== null && <StorageFailureScreen cause={failure} onRetry={retry} />}
      {session && (
        <SessionContext value={session}>
          <Appearance>
            <Navigator />
            <AdhanBar />
            <ConfirmDialog />
            <Toast />
          </Appearance>
        </SessionContext>
      )}
    </DeviceProviders>
  );
}
