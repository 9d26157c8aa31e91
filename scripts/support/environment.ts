import { existsSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readText } from './readText';

export type Environment = Record<string, string | undefined>;

/** The settings as a build sees them: those in the file, unless the shell has its own. */
export function loadEnvironment(file = '.env'): Environment {
  return { ...parseEnv(existsSync(file) ? readText(file) : ''), ...process.env };
}
