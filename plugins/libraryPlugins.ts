import { readdirSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { PALETTES } from '../constants/palettes';
import { MEDIA_FOLDER, readIndex } from '../scripts/media/madeIndex';
import type { BuildSettings } from '../scripts/release/buildSettings';
import { alertFileOf } from '../utils/media/madeMedia';

const CHIME_FOLDER = 'assets/sounds';

function alertSounds(): string[] {
  const chimes = readdirSync(CHIME_FOLDER).filter((name) => name.endsWith('.wav'));
  return [
    ...chimes.map((name) => `${CHIME_FOLDER}/${name}`),
    ...readIndex(MEDIA_FOLDER).adhans.map(({ id }) => `${MEDIA_FOLDER}/${alertFileOf(id)}`),
  ];
}

export function libraryPlugins({ mapsKeys }: BuildSettings): ExpoConfig['plugins'] {
  const [green, deepGreen] = PALETTES.day.hero;
  return [
    '@bacons/apple-targets',
    ['expo-audio', { enableBackgroundPlayback: true }],
    // Built with Xcode 27 or later, an app without the scene life cycle is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    [
      'expo-notifications',
      { icon: 'assets/images/notification.png', color: green, sounds: alertSounds() },
    ],
    [
      'expo-splash-screen',
      { image: 'assets/images/splash.png', imageWidth: 288, backgroundColor: deepGreen },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: mapsKeys.ios, androidGoogleMapsApiKey: mapsKeys.android },
    ],
  ];
}
