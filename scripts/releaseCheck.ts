import { MEDIA_FOLDER } from './media/madeIndex';
import { releaseObstacles } from './release/releaseObstacles';
import { loadEnvironment } from './support/environment';
import { runCommand } from './support/runCommand';

runCommand(() => {
  const obstacles = releaseObstacles(loadEnvironment(), MEDIA_FOLDER);
  if (obstacles.length > 0) {
    throw new Error(['Not ready for a store build:', ...obstacles].join('\n- '));
  }
  console.log('Ready for a store build. docs/release.md lists what only people can check.');
});
