import type { Progress, StepProgress } from '../utils/guide/progress';
import type { Database } from './database';

type Row = { step_id: string; done: number; rounds: number; updated_at: number };

export async function loadStepProgress(database: Database): Promise<Progress> {
  const rows = await database.all<Row>(
    'SELECT step_id, done, rounds, updated_at FROM step_progress',
  );
  return Object.fromEntries(
    rows.map((row) => [
      row.step_id,
      { done: row.done === 1, rounds: row.rounds, updatedAt: row.updated_at },
    ]),
  );
}

/** One statement, so that all of the steps are kept or none. */
export async function saveStepProgress(
  database: Database,
  steps: [key: string, progress: StepProgress][],
): Promise<void> {
  if (steps.length === 0) return;
  await database.run(
    `INSERT OR REPLACE INTO step_progress (step_id, done, rounds, updated_at)
     VALUES ${steps.map(() => '(?, ?, ?, ?)').join(', ')}`,
    steps.flatMap(([key, { done, rounds, updatedAt }]) => [key, Number(done), rounds, updatedAt]),
  );
}
