/** Beyond those that the libraries declare. */
export const ANDROID_PERMISSIONS = [
  // Google Play keeps USE_EXACT_ALARM, which needs no asking, for alarm clocks.
  'android.permission.SCHEDULE_EXACT_ALARM',
  // Without it the compass gets five readings a second.
  'android.permission.HIGH_SAMPLING_RATE_SENSORS',
];

/** Declared by the template or a library, for things that Refik does not do. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** The reasons that iOS shows. It never asks about motion, but an upload needs that text too. */
export const IOS_REASONS = {
  tr: {
    NSLocationWhenInUseUsageDescription:
      'Konumunuz namaz vakitlerini, kıbleyi ve otelinize giden yolu bulmak için kullanılır.',
    NSMicrophoneUsageDescription: 'Mikrofon, söylediklerinizi çevirmek için kullanılır.',
    NSMotionUsageDescription: 'Hareket algılayıcıları kıble pusulası için kullanılır.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location is used to find the prayer times, the qibla and the way to your hotel.',
    NSMicrophoneUsageDescription: 'The microphone is used to translate what you say.',
    NSMotionUsageDescription: 'The motion sensors are used for the qibla compass.',
  },
};
