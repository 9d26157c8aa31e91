import type { OnlineServices } from './services';

export function onlinePhone(): OnlineServices {
  return {};
}
