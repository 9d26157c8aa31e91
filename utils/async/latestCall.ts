/** For a request of which only the newest matters. */
export function createLatestCall() {
  let call = new AbortController();
  return {
    /** Aborts the call before, and gives the signal for the new one. */
    start(): AbortSignal {
      call.abort();
      call = new AbortController();
      return call.signal;
    },
    abort: () => call.abort(),
  };
}
