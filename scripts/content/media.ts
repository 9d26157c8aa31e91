import { z } from 'zod';
import { readJson } from '../support/readJson';
import { ContentError } from '../support/readText';
import { text, words } from './fields';
import { checkPlaces } from './places';

export const MEDIA_LIST = 'content/media.json';

/** iOS plays its default tone in place of an alert sound of 30 seconds or more. */
const LONGEST_CUT_SECONDS = 29;

const source = text.trim();
const seconds = z.number('must be a number with no quotes, such as 27.5').nonnegative();

const credit = z.strictObject({
  title: text,
  author: text,
  licence: text,
  page: z.url({ protocol: /^https?$/, error: 'must be a web address' }).optional(),
});

const alertCut = z
  .tuple([seconds, seconds], 'must be two numbers with decimal points, such as [0.5, 27.5]')
  .refine(([from, to]) => from < to, 'must end after it starts')
  .refine(
    ([from, to]) => Number((to - from).toFixed(3)) <= LONGEST_CUT_SECONDS,
    `must last ${LONGEST_CUT_SECONDS} seconds at most`,
  );

const adhan = z
  .strictObject({
    // The id names an Android resource. The prefix keeps it apart from the app's other sounds.
    id: text.regex(/^adhan_[a-z0-9_]+$/, 'must be "adhan_" followed by a-z, 0-9 or _'),
    name: words,
    morning: z.boolean().default(false),
    source,
    alertCutSeconds: alertCut,
    stopFullAtSeconds: seconds.optional(),
    credit,
  })
  .refine(({ alertCutSeconds: [, to], stopFullAtSeconds = to }) => stopFullAtSeconds >= to, {
    path: ['stopFullAtSeconds'],
    error: 'must not come before the end of the alert cut',
  });

function mediaList(placeIds: string[]) {
  const placeId = text.refine((id) => placeIds.includes(id), 'is not the id of a holy place');
  const photo = z.strictObject({ placeId, source, credit });
  return z.strictObject({ adhans: z.array(adhan), photos: z.array(photo) });
}

export type MediaList = z.output<ReturnType<typeof mediaList>>;
export type ListedAdhan = z.output<typeof adhan>;

export function readMediaList(file = MEDIA_LIST): MediaList {
  const list = readJson(file, mediaList(checkPlaces().map(({ id }) => id)));
  const ids = [...list.adhans.map(({ id }) => id), ...list.photos.map(({ placeId }) => placeId)];
  const repeated = ids.filter((id, index) => ids.indexOf(id) !== index);
  if (repeated.length > 0) {
    throw new ContentError(
      file,
      repeated.map((id) => `"${id}": is listed twice`),
    );
  }
  return list;
}
