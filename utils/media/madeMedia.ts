import type { Adhan, Asset, Media, Photo } from './media';

/** The index that `npm run media` writes beside the files that it has made. */
export const MADE_INDEX = 'index.json';

export type MadeIndex = {
  adhans: Omit<Adhan, 'alertFile' | 'recording'>[];
  photos: Omit<Photo, 'image'>[];
};

/** The bundler's view of a folder. Its paths begin with `./`. */
type Folder = { keys: () => string[]; (path: string): unknown };

export const alertFileOf = (soundId: string) => `${soundId}.wav`;
export const recordingFileOf = (adhanId: string) => `${adhanId}.m4a`;
export const photoFileOf = (placeId: string) => `${placeId}.jpg`;

export function madeMedia(folder: Folder): Omit<Media, 'chimes'> {
  if (!folder.keys().includes(`./${MADE_INDEX}`)) return { adhans: [], photos: [] };

  const { adhans, photos } = folder(`./${MADE_INDEX}`) as MadeIndex;
  const asset = (file: string) => folder(`./${file}`) as Asset;
  return {
    adhans: adhans.map(({ id, name, morning, credit }) => ({
      id,
      name,
      morning,
      credit,
      alertFile: alertFileOf(id),
      recording: asset(recordingFileOf(id)),
    })),
    photos: photos.map(({ placeId, credit }) => ({
      placeId,
      credit,
      image: asset(photoFileOf(placeId)),
    })),
  };
}
