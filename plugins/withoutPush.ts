import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const withoutApplePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

const withoutFirebaseRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifest;
  });

/**
 * Alerts are local, but expo-notifications also prepares for push, which identifies the phone.
 * The plugin that is applied first has the last word, so this one must come before it.
 */
export const withoutPush: ConfigPlugin = (config) =>
  withoutFirebaseRegistration(withoutApplePush(config));
