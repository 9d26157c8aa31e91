import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { alertFileOf, photoFileOf, recordingFileOf } from '../../utils/media/madeMedia';
import { type MediaList, readMediaList } from '../content/media';
import { makeAlertClip, makePhoto, makeRecording } from './ffmpeg';
import { updateIndex } from './madeIndex';
import { sourceFile } from './sourceFile';

type Convert = (source: string, target: string) => void;

/** One entry of the list, with each file that is made from its source. */
type Work = { id: string; source: string; files: Record<string, Convert> };

export type Outcome = { id: string; source: string; failure?: string };

function worksOf({ adhans, photos }: MediaList): Work[] {
  return [
    ...adhans.map<Work>((adhan) => ({
      id: adhan.id,
      source: adhan.source,
      files: {
        [alertFileOf(adhan.id)]: (source, target) => makeAlertClip(source, target, adhan),
        [recordingFileOf(adhan.id)]: (source, target) => makeRecording(source, target, adhan),
      },
    })),
    ...photos.map(({ placeId, source }) => ({
      id: placeId,
      source,
      files: { [photoFileOf(placeId)]: makePhoto },
    })),
  ];
}

/** Nothing reaches the folder until all of the work's files are made. */
async function make(
  { id, source, files }: Work,
  listFolder: string,
  folder: string,
): Promise<Outcome> {
  const scratch = mkdtempSync(path.join(tmpdir(), 'refik-media-'));
  try {
    const original = await sourceFile(source, listFolder, scratch);
    for (const [name, convert] of Object.entries(files))
      convert(original, path.join(scratch, name));
    for (const name of Object.keys(files))
      copyFileSync(path.join(scratch, name), path.join(folder, name));
    return { id, source };
  } catch (error) {
    return { id, source, failure: (error as Error).message || 'it cannot be reached' };
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

/** Makes the folder match the list, and returns the ids of the works that failed. */
export async function makeMedia(
  listFile: string,
  folder: string,
  report: (outcome: Outcome) => void,
): Promise<string[]> {
  const list = readMediaList(listFile);
  const failed: string[] = [];
  mkdirSync(folder, { recursive: true });

  for (const work of worksOf(list)) {
    const outcome = await make(work, path.dirname(listFile), folder);
    if (outcome.failure) failed.push(work.id);
    report(outcome);
  }

  updateIndex(folder, list, failed);
  return failed;
}
