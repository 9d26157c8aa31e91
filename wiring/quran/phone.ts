import type { QuranServices } from './services';

export function quranPhone(): QuranServices {
  return {};
}
