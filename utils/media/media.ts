import type { Words } from '../../constants/languages';

/** A bundled file, as `require` gives it. Players and images take it as their source. */
export type Asset = number;

export type Credit = { title: string; author: string; licence: string; page?: string };

export type BundledSound = {
  /** Fit to name an Android resource or channel: `[a-z][a-z0-9_]*`. */
  id: string;
  name: Words;
  /** The clip's name in both native projects, which is how a notification asks for it. */
  alertFile: string;
  /** The whole sound, for playing inside the app. */
  recording: Asset;
};

/** A `morning` adhan has the extra line of the dawn call, so it suits only İmsak. */
export type Adhan = BundledSound & { morning: boolean; credit: Credit };

export type Photo = { placeId: string; image: Asset; credit: Credit };

/** The chimes are always there. Adhans and photographs are whichever `npm run media` has made. */
export type Media = { chimes: [BundledSound, ...BundledSound[]]; adhans: Adhan[]; photos: Photo[] };
