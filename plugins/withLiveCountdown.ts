import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const SHARED_TYPES = 'CountdownWeek.swift';

const withSharedTypes: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (project) => {
      const { projectRoot } = project.modRequest;
      copyFileSync(
        path.join(projectRoot, 'modules/refik-system/ios', SHARED_TYPES),
        path.join(projectRoot, 'targets/countdown', SHARED_TYPES),
      );
      return project;
    },
  ]);

/** What the app needs to share a countdown with the extension in targets/, and for Android's chip. */
export const withLiveCountdown: ConfigPlugin<{ appId: string }> = (config, { appId }) => {
  const ios = {
    ...config.ios,
    infoPlist: { ...config.ios?.infoPlist, NSSupportsLiveActivities: true },
    entitlements: {
      ...config.ios?.entitlements,
      'com.apple.security.application-groups': [`group.${appId}`],
    },
  };
  return AndroidConfig.Permissions.withPermissions(withSharedTypes({ ...config, ios }), [
    'android.permission.POST_PROMOTED_NOTIFICATIONS',
  ]);
};
