import { existsSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { ContentError, readText } from './readText';

export type Environment = Record<string, string | undefined>;

/** Node joins a line that has no "=" to the next name. Expo, like this, only trims that name. */
function readSettings(file: string): Environment {
  const settings: Environment = {};
  for (const [lines, value] of Object.entries(parseEnv(readText(file)) as Environment)) {
    const [name = '', ...above] = lines.trim().split('\n').reverse();
    if (above.length > 0) {
      throw new ContentError(file, [`a line above ${name} has only spaces, or no "=". Remove it`]);
    }
    settings[name] = value;
  }
  return settings;
}

/** The settings as a build sees them: those in the file, unless the shell has its own. */
export function loadEnvironment(file = '.env'): Environment {
  return { ...(existsSync(file) && readSettings(file)), ...process.env };
}
