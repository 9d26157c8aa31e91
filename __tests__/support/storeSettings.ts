import { scratchFile } from './scratch';

const OPERATOR = {
  name: 'Deneme Turizm',
  whatsapp: '0532 123 45 67',
  phone: '0212 123 45 67',
  email: 'bilgi@acente.test',
  apiUrl: 'https://api.acente.test',
  recitationUrl: 'https://ses.acente.test',
  appId: 'test.acente.refik',
  guestCodes: [{ label: 'Umre 2027', check: '0a1b2' }],
};

/** A filled-in .env, with an operator file that is fit for the stores. */
export function storeSettings() {
  return {
    APP_ENV: 'production',
    OPERATOR_FILE: scratchFile('operator.json', JSON.stringify(OPERATOR)),
    BUILD_NUMBER: '7',
    APPLE_TEAM_ID: 'TEAM123456',
    GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
    GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  };
}
