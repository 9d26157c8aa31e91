import { Router } from 'express';
import { toneMp3 } from './tone';

const VERSE_SECONDS = 4;

/** Stands in for the recitation source: each verse is a tone, at another pitch than the last. */
export function recitationRouter(): Router {
  return Router().get(/^\/[\w-]+\/\d{3}(\d{3})\.mp3$/, (request, response) => {
    const mp3 = toneMp3(VERSE_SECONDS, 2 + (Number(request.params[0]) % 3));
    response.type('audio/mpeg').set('Accept-Ranges', 'bytes');

    // iOS streams only from a server that answers ranges.
    const ranges = request.range(mp3.length);
    const range = Array.isArray(ranges) ? ranges[0] : undefined;
    if (range) {
      response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${mp3.length}`);
    }
    response.send(range ? mp3.subarray(range.start, range.end + 1) : mp3);
  });
}
