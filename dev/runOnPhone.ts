import { execFileSync, spawn } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { runCommand } from '../scripts/support/runCommand';
import { sampleOperator } from './standIns/operator';

const OPERATOR_FILE = path.resolve('build/operator.json');

/** Where a phone on the same network, or an emulator, finds this computer. */
function ownAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((own) => own?.family === 'IPv4' && !own.internal)?.address ?? 'localhost';
}

function expo(...args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, APP_ENV: 'development', OPERATOR_FILE },
  });
}

runCommand(() => {
  const [platform = '', ...options] = process.argv.slice(2);
  const host = process.env.DEV_SERVER_HOST ?? ownAddress();
  mkdirSync(path.dirname(OPERATOR_FILE), { recursive: true });
  writeFileSync(OPERATOR_FILE, JSON.stringify(sampleOperator).replaceAll('localhost', host));

  // `expo run` alone would keep an earlier project, without any adhan that was made since.
  expo('prebuild', '--clean', '--platform', platform);

  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    // Left to itself the server listens on loopback, which no phone can reach.
    env: { ...process.env, HOST: host },
  });
  try {
    expo(`run:${platform}`, ...options);
  } finally {
    server.kill();
  }
});
