import { checkContent } from './content/checkContent';
import { runCommand } from './support/runCommand';

runCommand(() => {
  checkContent();
  console.log('The guide, the holy places and the media list are well formed.');
});
