import type { Environment } from '../support/environment';

export type BuildSettings = {
  buildNumber: number;
  appleTeamId?: string;
  mapsKeys: { ios?: string; android?: string };
};

/** The settings in .env.example, apart from the operator's. One that is left blank is not set. */
export function readBuildSettings(env: Environment): BuildSettings {
  const setting = (name: string) => env[name]?.trim() || undefined;

  const buildNumber = setting('BUILD_NUMBER') ?? '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a whole number from 1 up, not "${buildNumber}".`);
  }

  return {
    buildNumber: Number(buildNumber),
    appleTeamId: setting('APPLE_TEAM_ID'),
    mapsKeys: { ios: setting('GOOGLE_MAPS_IOS_KEY'), android: setting('GOOGLE_MAPS_ANDROID_KEY') },
  };
}
