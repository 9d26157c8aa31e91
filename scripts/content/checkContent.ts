import { mistakesOf } from '../support/mistakesOf';
import { checkGuide } from './guide';
import { readMediaList } from './media';
import { checkPlaces } from './places';

/** Throws with the mistakes in content/, one a line. */
export function checkContent(): void {
  const mistakes = mistakesOf([checkGuide, checkPlaces, readMediaList]);
  if (mistakes.length > 0) throw new Error(mistakes.join('\n'));
}
