import type { ErrorRequestHandler } from 'express';
import { toRefusal } from '../refusal';

export const answerRefusals: ErrorRequestHandler = (error, _request, response, next) => {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) response.locals.fault = refusal.message;
  if (response.headersSent) next(refusal);
  else response.status(refusal.status).json(refusal.reply);
};
