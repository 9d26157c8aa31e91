import Constants from 'expo-constants';
import type { Operator } from '../operator';

/** What app.config.ts read from the operator file, and checked, when the app was built. */
export function bundledOperator(): Operator {
  const operator = Constants.expoConfig?.extra?.operator as Operator | undefined;
  if (!operator) throw new Error('This build has no operator. Build it with OPERATOR_FILE set.');
  return operator;
}
