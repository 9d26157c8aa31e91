import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

const ROUTES = /^\/(health|access|assistant|translate|speak|rates|places|route)$/;

/** As web servers log a client that left before it was answered. */
const CLIENT_LEFT = 499;

/** One line a request. Nothing that a client chose is in it, not even an unknown path. */
export function logRequests(log: Logger): RequestHandler {
  return ({ path }, response, next) => {
    const start = performance.now();
    response.on('close', () => {
      log.info({
        route: ROUTES.test(path) ? path : 'other',
        status: response.writableEnded ? response.statusCode : CLIENT_LEFT,
        ms: Math.round(performance.now() - start),
        fault: response.locals.fault as string | undefined,
      });
    });
    next();
  };
}
