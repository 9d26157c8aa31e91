import { en } from 'zod/locales';
import * as z from 'zod/mini';
import type { RefusalReply } from './contract';

// zod/mini has no wording of its own, and without one it would not name the cause of a fault.
z.config(en());

const STATUSES: Record<RefusalReply['error'], number> = {
  badInput: 400,
  codeRefused: 401,
  notFound: 404,
  tooLarge: 413,
  noSpeech: 422,
  noRoute: 422,
  busy: 429,
  failed: 502,
  notSetUp: 503,
  slow: 504,
};

/** Thrown anywhere in a request to answer it with this reason. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: RefusalReply;

  constructor(error: RefusalReply['error'], message: string) {
    super(message);
    this.status = STATUSES[error];
    this.reply = { error, message };
  }
}

/** A provider's own message can quote what the pilgrim sent, so only the kind of fault is kept. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof z.core.$ZodError || error instanceof SyntaxError) {
    return new Refusal('failed', "The provider's reply could not be read.");
  }
  const status = z.object({ status: z.number() }).safeParse(error).data?.status;
  return new Refusal(
    'failed',
    status
      ? `The provider answered ${status}.`
      : 'The provider could not be reached, or broke off.',
  );
}

export function readInput<Value>(shape: z.ZodMiniType<Value>, input: unknown): Value {
  const read = shape.safeParse(input);
  if (read.success) return read.data;
  const causes = read.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
  );
  throw new Refusal('badInput', causes.join('; '));
}
