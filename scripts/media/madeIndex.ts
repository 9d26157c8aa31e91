import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  alertFileOf,
  MADE_INDEX,
  type MadeIndex,
  photoFileOf,
  recordingFileOf,
} from '../../utils/media/madeMedia';
import type { MediaList } from '../content/media';

export const MEDIA_FOLDER = 'assets/media';

/** The index once every work on the list is made. It ships, so it leaves the sources out. */
export function fullIndex({ adhans, photos }: MediaList): MadeIndex {
  return {
    adhans: adhans.map(({ id, name, morning, credit }) => ({ id, name, morning, credit })),
    photos: photos.map(({ placeId, credit }) => ({ placeId, credit })),
  };
}

export function readIndex(folder: string): MadeIndex {
  const file = path.join(folder, MADE_INDEX);
  if (!existsSync(file)) return { adhans: [], photos: [] };
  return JSON.parse(readFileSync(file, 'utf8')) as MadeIndex;
}

/** A work that failed keeps its earlier entry, since that is the credit for its earlier files. */
function nextIndex(listed: MadeIndex, earlier: MadeIndex, failed: string[]): MadeIndex {
  function merge<Entry>(entries: Entry[], before: Entry[], idOf: (entry: Entry) => string) {
    return entries.flatMap((entry) =>
      failed.includes(idOf(entry)) ? before.filter((old) => idOf(old) === idOf(entry)) : [entry],
    );
  }
  return {
    adhans: merge(listed.adhans, earlier.adhans, ({ id }) => id),
    photos: merge(listed.photos, earlier.photos, ({ placeId }) => placeId),
  };
}

function filesOf({ adhans, photos }: MadeIndex): string[] {
  return [
    ...adhans.flatMap(({ id }) => [alertFileOf(id), recordingFileOf(id)]),
    ...photos.map(({ placeId }) => photoFileOf(placeId)),
  ];
}

/** Records what has been made, and deletes the files of works that have left the list. */
export function updateIndex(folder: string, list: MediaList, failed: string[]): void {
  const earlier = readIndex(folder);
  const index = nextIndex(fullIndex(list), earlier, failed);
  writeFileSync(path.join(folder, MADE_INDEX), JSON.stringify(index));

  const dropped = filesOf(earlier).filter((name) => !filesOf(index).includes(name));
  for (const name of dropped) rmSync(path.join(folder, name), { force: true });
}
