import { ROUNDS } from '../../constants/rites';
import type { Instant } from '../time/zone';
import type { Step } from './steps';

export type StepProgress = { done: boolean; rounds: number; updatedAt: Instant };

/** By `Step.key`. */
export type Progress = Record<string, StepProgress>;

export const UNTOUCHED: StepProgress = { done: false, rounds: 0, updatedAt: 0 };

export function progressOf(progress: Progress, key: string): StepProgress {
  return progress[key] ?? UNTOUCHED;
}

export function withRound(before: StepProgress): StepProgress {
  const rounds = Math.min(before.rounds + 1, ROUNDS);
  return { ...before, rounds, done: before.done || rounds === ROUNDS };
}

export function withoutRound(before: StepProgress): StepProgress {
  return { ...before, rounds: Math.max(before.rounds - 1, 0), done: false };
}

type StepStatus = 'waiting' | 'counting' | 'done' | 'doneEarly';

export function statusOf(progress: Progress, { key, replacedBy }: Step): StepStatus {
  const { done, rounds } = progressOf(progress, key);
  if (done) return 'done';
  if (rounds > 0) return 'counting';
  return replacedBy && progressOf(progress, replacedBy).done ? 'doneEarly' : 'waiting';
}

export function isOver(status: StepStatus): boolean {
  return status === 'done' || status === 'doneEarly';
}

export function numberedSteps(steps: Step[]): Step[] {
  return steps.filter((step) => step.number !== null);
}

export function stepAfter(progress: Progress, steps: Step[], step: Step): Step | undefined {
  const later = steps.slice(steps.indexOf(step) + 1);
  return later.find((next) => statusOf(progress, next) !== 'doneEarly');
}

/** Whoever has done an optional tawaf owes its prayer, so that is never offered for skipping. */
export function canSkip(step: Step): boolean {
  return step.optional && step.ruling !== 'vacip';
}

/** Skipping a step also skips the optional steps of its stage that hang on it. */
export function stepAfterSkipping(steps: Step[], step: Step): Step | undefined {
  const later = steps.slice(steps.indexOf(step) + 1);
  return later.find((next) => !next.optional || next.address.stage !== step.address.stage);
}

export type Standing = {
  begun: boolean;
  doneCount: number;
  total: number;
  /** Where to carry on. There is none once the rite is complete. */
  current?: Step;
};

/**
 * No order is enforced, so a pilgrim carries on from the step that they touched last. Travel advice
 * does not count as that step: many groups visit Medina, which is listed at the end, first of all.
 */
export function standingIn(progress: Progress, steps: Step[]): Standing {
  const isOpen = (step: Step) => !isOver(statusOf(progress, step));
  const touchedAt = (step: Step) => progressOf(progress, step.key).updatedAt;
  const touched = steps.filter((step) => ['counting', 'done'].includes(statusOf(progress, step)));
  const last = touched
    .filter((step) => step.ruling !== 'travel')
    .sort((a, b) => touchedAt(a) - touchedAt(b))
    .at(-1);

  const numbered = numberedSteps(steps);
  const owed = numbered.filter(isOpen);
  const ahead = steps.slice(last ? steps.indexOf(last) : 0).find(isOpen);
  return {
    begun: touched.length > 0,
    doneCount: numbered.length - owed.length,
    total: numbered.length,
    current: owed.length > 0 ? (ahead ?? owed[0]) : undefined,
  };
}
