import { mistakesOf } from '../support/mistakesOf';
import { readMediaList } from './media';

/** Throws with every mistake in content/, so that staff can fix them in one go. */
export function checkContent(): void {
  const mistakes = [readMediaList].flatMap(mistakesOf);
  if (mistakes.length > 0) throw new Error(mistakes.join('\n'));
}
