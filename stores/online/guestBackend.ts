import type { Backend, Endpoint } from '../../services/backend';

/** The backend as a guest calls it: each call carries the code that is saved at that moment. */
export function createGuestBackend(backend: Backend, savedCode: () => string | null) {
  function withCode<Request, Value>(endpoint: Endpoint<Request, Value>) {
    return (request: Request, signal?: AbortSignal) =>
      endpoint(request, { code: savedCode() ?? '', signal });
  }

  return {
    ask: withCode(backend.ask),
    translate: withCode(backend.translate),
    speak: withCode(backend.speak),
    rates: withCode(backend.rates),
    places: withCode(backend.places),
    route: withCode(backend.route),
  };
}

export type GuestBackend = ReturnType<typeof createGuestBackend>;
