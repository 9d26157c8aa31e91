import { MEDIA_LIST } from './content/media';
import { hasFfmpeg } from './media/ffmpeg';
import { MEDIA_FOLDER } from './media/madeIndex';
import { makeMedia, type Outcome } from './media/makeMedia';
import { runCommand } from './support/runCommand';

function print({ id, source, failure }: Outcome): void {
  if (failure) console.error(`FAILED ${id}, from ${source}\n  ${failure}`);
  else console.log(`Made ${id}`);
}

runCommand(async () => {
  if (!hasFfmpeg()) throw new Error('This command needs ffmpeg. Install it, then try again.');

  const failed = await makeMedia(process.argv[2] ?? MEDIA_LIST, MEDIA_FOLDER, print);
  if (failed.length > 0) {
    throw new Error(`Not made: ${failed.join(', ')}. Any earlier copies of these are kept.`);
  }
});
