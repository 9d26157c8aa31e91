import { setStringAsync } from 'expo-clipboard';
import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';
import type { Links } from '../links';

export const phoneLinks: Links = {
  launchUrl: getInitialURL,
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
