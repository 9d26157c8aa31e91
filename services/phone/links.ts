import { setStringAsync } from 'expo-clipboard';
import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';
import type { Links } from '../links';

let takenLaunchUrl: string | null = null;

export const phoneLinks: Links = {
  // The system repeats it all through a run, which would enter an erased guest code again.
  // Android can also launch the app by another link while its JavaScript is still alive.
  async launchUrl() {
    const url = await getInitialURL();
    if (url === takenLaunchUrl) return null;
    takenLaunchUrl = url;
    return url;
  },
  onIncoming(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  // `canOpenURL` says no to links that do open, so the only test is to try.
  open: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  openAppSettings: openSettings,
  async share(message) {
    await Share.share({ message });
  },
  async copy(text) {
    await setStringAsync(text);
  },
};
