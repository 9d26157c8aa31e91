import * as v from 'valibot';
import type { RefusalReply } from './contract';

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
  if (v.isValiError(error) || error instanceof SyntaxError) {
    return new Refusal('failed', "The provider's reply could not be read.");
  }
  return new Refusal('failed', 'The provider could not be reached, or broke off.');
}

export function readInput<Value>(shape: v.GenericSchema<unknown, Value>, input: unknown): Value {
  const read = v.safeParse(shape, input, { abortPipeEarly: true });
  if (read.success) return read.output;
  const causes = read.issues.map((issue) => `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`);
  throw new Refusal('badInput', causes.join('; '));
}
