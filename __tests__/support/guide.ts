import { bundledGuide } from '../../utils/guide/content';
import { riteSteps } from '../../utils/guide/steps';

/** The bundled steps of `umrah`, `voluntary` or a kind of Hajj. */
export function stepsOf(programme, language = 'tr') {
  const rite = ['umrah', 'voluntary'].includes(programme) ? programme : 'hajj';
  return riteSteps(bundledGuide(), { rite, hajjType: programme }, language);
}

export const idOf = (step) => step?.address.id;

export const stepIn = (steps, id) => steps.find((step) => idOf(step) === id);

/** The progress of a pilgrim who marked these steps done, in this order. */
export function havingDone(steps, ids) {
  return Object.fromEntries(
    ids.map((id, updatedAt) => [stepIn(steps, id).key, { done: true, rounds: 0, updatedAt }]),
  );
}
