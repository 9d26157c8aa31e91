import { firstRelease } from './001-firstRelease';

/** A migration's place here is its format version. Add to the end, and never edit a released one. */
export const MIGRATIONS = [firstRelease];
