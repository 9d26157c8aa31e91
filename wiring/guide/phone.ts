import type { GuideServices } from './services';

export function guidePhone(): GuideServices {
  return {};
}
