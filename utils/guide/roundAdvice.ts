import { ROUNDS } from '../../constants/rites';
import { type Progress, progressOf, statusOf } from './progress';
import type { Step } from './steps';

const REMEL_ROUNDS = 3;

/** The Hajj sa'y may follow either of two tawafs, and only the pilgrim knows which. */
function sayFollows(progress: Progress, steps: Step[], tawaf: Step): 'yes' | 'no' | 'perhaps' {
  const next = steps.slice(steps.indexOf(tawaf) + 1).find((step) => step.counter);
  if (next?.counter !== 'say' || statusOf(progress, next) === 'doneEarly') return 'no';
  return next.optional || next.replacedBy ? 'perhaps' : 'yes';
}

function tawafAdvice(round: number, say: ReturnType<typeof sayFollows>) {
  if (round > ROUNDS) return 'tawafOver';
  if (round === ROUNDS) return 'lastRound';
  if (round <= REMEL_ROUNDS && say === 'yes') return 'remel';
  if (round <= REMEL_ROUNDS && say === 'perhaps') return 'remelIfSay';
  return round === REMEL_ROUNDS + 1 && say === 'yes' ? 'remelOver' : 'walk';
}

function sayAdvice(lap: number) {
  if (lap > ROUNDS) return 'sayOver';
  if (lap === ROUNDS) return 'lastLap';
  return lap % 2 === 1 ? 'toMarwa' : 'toSafa';
}

/** What belongs to the round that the pilgrim is walking. Its words are under `guide.advice`. */
export function roundAdvice(progress: Progress, steps: Step[], step: Step) {
  const round = progressOf(progress, step.key).rounds + 1;
  if (step.counter === 'say') return sayAdvice(round);
  return tawafAdvice(round, sayFollows(progress, steps, step));
}
