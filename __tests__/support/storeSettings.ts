import { writeOperatorFile } from './operatorFile';

/** A filled-in .env, with an operator file that is fit for the stores. */
export function storeSettings() {
  return {
    APP_ENV: 'production',
    OPERATOR_FILE: writeOperatorFile(),
    BUILD_NUMBER: '7',
    APPLE_TEAM_ID: 'TEAM123456',
    GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
    GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  };
}
