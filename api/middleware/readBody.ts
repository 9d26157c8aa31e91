import express, { type RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { AUDIO_LIMIT_BYTES } from '../contract';
import { Refusal } from '../refusal';

function refusing(read: RequestHandler, explain: (error: unknown) => Refusal): RequestHandler {
  return (request, response, next) =>
    read(request, response, (error?: unknown) => next(error ? explain(error) : undefined));
}

/** Room for the longest question and turns, at three bytes a letter. */
const JSON_LIMIT = '128kb';

export const readJsonBody = refusing(
  express.json({ limit: JSON_LIMIT }),
  () => new Refusal('badInput', `body: Expected JSON of ${JSON_LIMIT} at most`),
);

export const readAudioForm = refusing(
  multer({ limits: { fileSize: AUDIO_LIMIT_BYTES, fields: 2, fieldSize: 100 } }).single('audio'),
  (error) =>
    error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal('tooLarge', 'audio: Expected 5 MB at most')
      : new Refusal('badInput', 'body: Expected a form with srcLang, tgtLang and one audio file'),
);
