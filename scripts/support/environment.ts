import { existsSync } from 'node:fs';

export type Environment = Record<string, string | undefined>;

/** The settings as a build sees them: the shell's, and then those in .env. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}
