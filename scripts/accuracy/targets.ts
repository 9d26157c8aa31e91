import type { Score } from './score';

const TARGETS: Partial<Record<string, Partial<Score>>> = {
  turkey: { exact: 98, worst: 1 },
  hejaz: { exact: 96, worst: 2 },
  europe: { withinAMinute: 97, worst: 10 },
};

/** One sentence for each target that the group's score misses. */
export function missedTargets(group: string, score: Score): string[] {
  const { exact = 0, withinAMinute = 0, worst = Infinity } = TARGETS[group] ?? {};
  const missed: string[] = [];
  if (score.exact < exact) missed.push(`${group}: under ${exact}% of the times are exact.`);
  if (score.withinAMinute < withinAMinute) {
    missed.push(`${group}: under ${withinAMinute}% of the times are within a minute.`);
  }
  if (score.worst > worst) missed.push(`${group}: a time is more than ${worst} min out.`);
  return missed;
}
