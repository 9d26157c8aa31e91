import { pass, tap } from './app';

export const TAWAF_PATH = 'guide/umrah/umrah/umrah-tawaf';

export async function tapCounter(times, msBetween = 60_000) {
  for (let count = 0; count < times; count++) {
    await pass(msBetween);
    await tap(/^\d şavt bitti/);
  }
}

/** The buttons at the foot of a step take no tap in its first moment. */
export async function readAndTap(name) {
  await pass(1000);
  await tap(name);
}
