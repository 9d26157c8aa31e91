import type { Operator } from '../../services/operator';
import type { Environment } from '../support/environment';
import { readJson } from '../support/readJson';
import { ContentError } from '../support/readText';
import { operatorSchema } from './operatorSchema';
import { storeObstacles } from './storeObstacles';

export function operatorFile(env: Environment): string {
  if (env.OPERATOR_FILE) return env.OPERATOR_FILE;
  throw new Error(
    "Set OPERATOR_FILE to the JSON file with the operator's details. docs/operator-file.md describes it.",
  );
}

/** A misspelt "production" must not let the sample through to the stores. */
function isStoreBuild({ APP_ENV = '' }: Environment): boolean {
  if (['production', 'development', ''].includes(APP_ENV)) return APP_ENV === 'production';
  throw new Error(`APP_ENV must be "production" or "development", not "${APP_ENV}".`);
}

/** The operator that OPERATOR_FILE names. With APP_ENV=production it must be fit for the stores. */
export function readOperator(env: Environment): Operator {
  const file = operatorFile(env);
  const operator = readJson(file, operatorSchema);
  const obstacles = isStoreBuild(env) ? storeObstacles(operator) : [];
  if (obstacles.length > 0) throw new ContentError(file, obstacles);
  return operator;
}
