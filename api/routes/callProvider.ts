import type { Response } from 'express';
import type { Instant } from '../../utils/time/zone';
import type { Providers } from '../providers/providers';
import { Refusal } from '../refusal';

export type RouteDeps = { providers: Partial<Providers>; patienceMs: number; now: () => Instant };

export function providerFor<Job extends keyof Providers>({ providers }: RouteDeps, job: Job) {
  const provider = providers[job];
  if (!provider) throw new Refusal('notSetUp', `${job.toUpperCase()}_URL is not set.`);
  return provider;
}

/** Aborts the work when it goes too long without progress, or when nobody awaits the response. */
export async function callProvider<Value>(
  { patienceMs, response }: { patienceMs: number; response?: Response },
  work: (signal: AbortSignal, onProgress: () => void) => Promise<Value>,
): Promise<Value> {
  const call = new AbortController();
  const timer = setTimeout(
    () => call.abort(new Refusal('slow', 'The provider did not answer in time.')),
    patienceMs,
  );
  if (response?.closed) call.abort();
  response?.on('close', () => call.abort());

  try {
    return await work(call.signal, () => timer.refresh());
  } catch (error) {
    // Libraries report an abort in their own words, which lose the reason.
    call.signal.throwIfAborted();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
