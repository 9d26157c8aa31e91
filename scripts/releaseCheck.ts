import { existsSync } from 'node:fs';
import { MEDIA_FOLDER } from './media/madeIndex';
import { releaseObstacles } from './release/releaseObstacles';
import { runCommand } from './support/runCommand';

runCommand(() => {
  if (existsSync('.env')) process.loadEnvFile('.env');

  const obstacles = releaseObstacles(process.env, MEDIA_FOLDER);
  if (obstacles.length > 0) {
    throw new Error(['Not ready for a store build:', ...obstacles].join('\n- '));
  }
  console.log('Ready for a store build. docs/release.md lists what only people can check.');
});
