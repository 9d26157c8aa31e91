// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { libraryPlugins } from './plugins/libraryPlugins';
import {
  ANDROID_PERMISSIONS,
  BLOCKED_ANDROID_PERMISSIONS,
  IOS_REASONS,
} from './plugins/permissions';
import { withLiveCountdown } from './plugins/withLiveCountdown';
import { withoutPush } from './plugins/withoutPush';
import { checkContent } from './scripts/content/checkContent';
import { readOperator } from './scripts/operator/readOperator';
import { readBuildSettings } from './scripts/release/buildSettings';

export default function appConfig({ config: defaults }: ConfigContext): ExpoConfig {
  const operator = readOperator(process.env);
  const settings = readBuildSettings(process.env);
  const { buildNumber, appleTeamId, mapsKeys } = settings;
  checkContent();

  const config: ExpoConfig = {
    ...defaults,
    name: 'Refik',
    slug: 'refik',
    scheme: 'refik',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: 'assets/images/icon.png',
    locales: { tr: { ios: IOS_REASONS.tr }, en: { ios: IOS_REASONS.en } },
    ios: {
      bundleIdentifier: operator.appId,
      buildNumber: String(buildNumber),
      appleTeamId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'tr', ...IOS_REASONS.tr },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: operator.appId,
      versionCode: buildNumber,
      allowBackup: false,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: 'assets/images/adaptive-foreground.png',
        backgroundImage: 'assets/images/adaptive-background.png',
        monochromeImage: 'assets/images/adaptive-monochrome.png',
      },
    },
    plugins: libraryPlugins(settings),
    extra: {
      operator,
      hasMapsKey: { ios: Boolean(mapsKeys.ios), android: Boolean(mapsKeys.android) },
    },
  };
  return withLiveCountdown(withoutPush(config), operator);
}
