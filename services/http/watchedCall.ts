import { PATIENCE_MS } from '../../api/contract';
import type { Reply } from '../backend';

export type Watch = {
  /** Aborted as soon as the call is over, for whatever reason. */
  signal: AbortSignal;
  onProgress: () => void;
};

/** Gives a call up when its caller does, or when it has gone too long without progress. */
export function watchedCall<Value>(
  callerSignal: AbortSignal | undefined,
  call: (watch: Watch) => Promise<Reply<Value>>,
): Promise<Reply<Value>> {
  if (callerSignal?.aborted) return Promise.resolve({ ok: false, failure: 'cancelled' });

  return new Promise((resolve) => {
    const over = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function finish(reply: Reply<Value>) {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', cancel);
      over.abort();
      resolve(reply);
    }

    function cancel() {
      finish({ ok: false, failure: 'cancelled' });
    }

    function onProgress() {
      if (over.signal.aborted) return;
      clearTimeout(timer);
      timer = setTimeout(() => finish({ ok: false, failure: 'slow' }), PATIENCE_MS);
    }

    callerSignal?.addEventListener('abort', cancel);
    onProgress();
    call({ signal: over.signal, onProgress }).then(finish, () =>
      finish({ ok: false, failure: 'noConnection' }),
    );
  });
}
