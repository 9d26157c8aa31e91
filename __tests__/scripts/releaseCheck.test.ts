import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { readMediaList } from '../../scripts/content/media';
import { fullIndex } from '../../scripts/media/madeIndex';
import { releaseObstacles } from '../../scripts/release/releaseObstacles';
import { savedOnWindows, scratchFile, scratchFolder } from '../support/scratch';
import { storeSettings } from '../support/storeSettings';

const ALL_MADE = fullIndex(readMediaList());

const madeFolder = (index) => path.dirname(scratchFile('index.json', JSON.stringify(index)));
const obstaclesWith = (changes) =>
  releaseObstacles({ ...storeSettings(), ...changes }, madeFolder(ALL_MADE));

test('nothing stands in the way of a complete set-up', () => {
  expect(obstaclesWith({})).toEqual([]);
});

test.each([
  'APP_ENV',
  'OPERATOR_FILE',
  'APPLE_TEAM_ID',
  'GOOGLE_MAPS_IOS_KEY',
  'GOOGLE_MAPS_ANDROID_KEY',
])('a blank %s is named', (setting) => {
  expect(obstaclesWith({ [setting]: '' })).toEqual([expect.stringContaining(setting)]);
});

test('a version typed as the build number is named', () => {
  expect(obstaclesWith({ BUILD_NUMBER: '1.2' })).toEqual([
    expect.stringMatching(/BUILD_NUMBER.*"1.2"/),
  ]);
});

test('sample details are named before APP_ENV has been set', () => {
  expect(obstaclesWith({ OPERATOR_FILE: 'dev/operator.json', APP_ENV: undefined })).toContainEqual(
    expect.stringMatching(/name: .*sample/),
  );
});

test('a build with no adhan is named', () => {
  expect(releaseObstacles(storeSettings(), scratchFolder())).toEqual([
    'The app has no adhan. Run `npm run media`.',
  ]);
});

test('media made from an earlier list is named', () => {
  const stale = madeFolder({ ...ALL_MADE, adhans: ALL_MADE.adhans.slice(1) });

  expect(releaseObstacles(storeSettings(), stale)).toEqual([
    expect.stringContaining('differ from content/media.json'),
  ]);
});

test('one obstacle hides no other', () => {
  expect(releaseObstacles({}, scratchFolder()).join('\n')).toMatch(/OPERATOR_FILE.*MAPS.*adhan/s);
});

// Expo reads everything from a byte-order mark to the first "=" as one name.
test('the example settings lose nothing when saved on Windows', () => {
  const clean = readFileSync('.env.example', 'utf8');

  expect(parseEnv(savedOnWindows(clean))).toMatchObject(parseEnv(clean));
});
