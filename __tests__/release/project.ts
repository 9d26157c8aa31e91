import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { MEDIA_FOLDER } from '../../scripts/media/madeIndex';
import { scratchFolder } from '../support/scratch';
import { storeSettings } from '../support/storeSettings';

const LEFT_BEHIND = /^(\..*|__tests__|android|build|dev|docs|ios|node_modules)$/;

/** Runs Expo's command line with a store build's settings, and gives what it prints. */
export function expo(args, { cwd = process.cwd(), ...settings } = {}) {
  const quiet = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, NODE_ENV: 'production', ...quiet, ...storeSettings(), ...settings },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** A copy of the project with dev/ deleted and no media made, which a test may change. */
export function copyProject() {
  const copy = scratchFolder();
  const filter = (source) => path.resolve(source) !== path.resolve(MEDIA_FOLDER);
  for (const name of readdirSync('.').filter((entry) => !LEFT_BEHIND.test(entry))) {
    cpSync(name, path.join(copy, name), { recursive: true, filter });
  }
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  return copy;
}
