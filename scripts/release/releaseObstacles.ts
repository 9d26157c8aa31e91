import { checkContent } from '../content/checkContent';
import { MEDIA_LIST, readMediaList } from '../content/media';
import { fullIndex, readIndex } from '../media/madeIndex';
import { readOperator } from '../operator/readOperator';
import type { Environment } from '../support/environment';
import { mistakesOf } from '../support/mistakesOf';
import { readBuildSettings } from './buildSettings';

function checkSettings(env: Environment): void {
  const { appleTeamId, mapsKeys } = readBuildSettings(env);
  const gaps = [
    env.APP_ENV !== 'production' && 'APP_ENV is not "production". Copy .env.example to .env.',
    !appleTeamId && 'APPLE_TEAM_ID is not set, so the iPhone app cannot be signed.',
    !mapsKeys.ios && 'GOOGLE_MAPS_IOS_KEY is not set, so iPhones would show no map.',
    !mapsKeys.android && 'GOOGLE_MAPS_ANDROID_KEY is not set, so Android would show no map.',
  ].filter(Boolean);
  if (gaps.length > 0) throw new Error(gaps.join('\n'));
}

function checkMedia(folder: string): void {
  const made = readIndex(folder);
  if (made.adhans.length === 0) throw new Error('The app has no adhan. Run `npm run media`.');
  if (JSON.stringify(made) !== JSON.stringify(fullIndex(readMediaList()))) {
    throw new Error(
      `The app's adhans and photographs differ from ${MEDIA_LIST}. Run \`npm run media\`.`,
    );
  }
}

/** Everything that a program can see standing between this checkout and a store build. */
export function releaseObstacles(env: Environment, mediaFolder: string): string[] {
  return mistakesOf([
    () => readOperator({ ...env, APP_ENV: 'production' }),
    () => checkSettings(env),
    checkContent,
    () => checkMedia(mediaFolder),
  ]);
}
