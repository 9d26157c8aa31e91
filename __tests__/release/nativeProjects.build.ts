import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MEDIA_FOLDER, updateIndex } from '../../scripts/media/madeIndex';
import { listedAdhan } from '../support/media';
import { copyProject, expo } from './project';

const SOUNDS = ['adhan_mecca.wav', 'chime_calm.wav', 'chime_dawn.wav', 'chime_drops.wav'];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const INFO = 'ios/Refik/Info.plist';
const ENTITLEMENTS = 'ios/Refik/Refik.entitlements';
const XCODE_PROJECT = 'ios/Refik.xcodeproj/project.pbxproj';

const cwd = copyProject();
const read = (file) => readFileSync(path.join(cwd, file), 'utf8');
const list = (folder) => readdirSync(path.join(cwd, folder));
const findAll = (file, pattern) => [...read(file).matchAll(pattern)].map(([, found]) => found);

beforeAll(() => {
  const media = path.join(cwd, MEDIA_FOLDER);
  cpSync('assets/sounds/chime_calm.wav', path.join(media, 'adhan_mecca.wav'));
  updateIndex(media, { adhans: [listedAdhan()], photos: [] }, []);
  expo(['prebuild', '--no-install'], { cwd });
});

describe('the Android project', () => {
  test('asks for these permissions and no others', () => {
    expect(findAll(MANIFEST, /permission\.(\w+)"\/>/g)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_PROMOTED_NOTIFICATIONS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('removes the permissions that libraries bring for other purposes', () => {
    expect(findAll(MANIFEST, /permission\.(\w+)" tools:node="remove"/g)).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'RECEIVE',
    ]);
  });

  test.each([
    ['is not backed up', MANIFEST, 'android:allowBackup="false"'],
    ['does not register for push', MANIFEST, 'auto_init_enabled" android:value="false"'],
    ['opens refik:// links', MANIFEST, 'android:scheme="refik"'],
    ['has its Maps key', MANIFEST, 'geo.API_KEY" android:value="android-maps-key"'],
    ['has the build number', 'android/app/build.gradle', 'versionCode 7'],
    ['is never mirrored', `${RESOURCES}/values/strings.xml`, /supportsRTL"[^>]*>false/],
  ])('%s', (_, file, expected) => {
    expect(read(file)).toMatch(expected);
  });

  test('holds the chimes and the adhans that were made', () => {
    expect(list(`${RESOURCES}/raw`)).toEqual(SOUNDS);
  });

  test('holds the icon that the countdown asks for by name', () => {
    expect(list(`${RESOURCES}/drawable-xxhdpi`)).toContain('notification_icon.png');
  });
});

describe('the iOS project', () => {
  const REASONS = ['NSLocationWhenInUse', 'NSMicrophone', 'NSMotion'];

  test('gives reasons for these permissions and no others', () => {
    const reasons = findAll(INFO, /(\w+)UsageDescription/g);

    // The dev launcher's own, which its build phase strips from a release.
    expect(reasons.filter((reason) => reason !== 'NSLocalNetwork')).toEqual(REASONS);
  });

  test.each(['tr', 'en'])('has every reason in %s', (language) => {
    const strings = `ios/Refik/Supporting/${language}.lproj/InfoPlist.strings`;

    expect(findAll(strings, /(\w+)UsageDescription/g)).toEqual(REASONS);
  });

  test('is entitled to time-sensitive alerts and its App Group, and not to push', () => {
    expect(findAll(ENTITLEMENTS, /<key>(.+)<\/key>/g)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
  });

  test.each([
    ['uses the scene life cycle', INFO, 'EXExpoAppSceneDelegate'],
    ['supports Live Activities', INFO, /NSSupportsLiveActivities<\/key>\s*<true/],
    ['plays in the background', INFO, /UIBackgroundModes<\/key>\s*<array>\s*<string>audio/],
    ['has its Maps key', 'ios/Refik/AppDelegate.swift', 'provideAPIKey("ios-maps-key")'],
    ['embeds the extension', XCODE_PROJECT, 'RefikCountdown.appex in Embed Foundation Extensions'],
    ['names the extension after the app', XCODE_PROJECT, '= test.acente.refik.countdown;'],
  ])('%s', (_, file, expected) => {
    expect(read(file)).toMatch(expected);
  });

  test.each([ENTITLEMENTS, 'ios/.targets/RefikCountdown/generated.entitlements'])(
    'names the App Group after the app in %s',
    (file) => {
      expect(read(file)).toContain('<string>group.test.acente.refik</string>');
    },
  );

  test('gives the extension the module’s own types', () => {
    expect(read('targets/countdown/CountdownWeek.swift')).toBe(
      read('modules/refik-system/ios/CountdownWeek.swift'),
    );
  });

  test('holds the chimes and the adhans that were made', () => {
    expect(new Set(findAll(XCODE_PROJECT, /(\w+\.wav) in Resources/g))).toEqual(new Set(SOUNDS));
  });
});
