import { createHttpBackend } from '../../services/http/backend';
import type { OnlineServices } from './services';

export function onlinePhone(): OnlineServices {
  return { backend: createHttpBackend(process.env.EXPO_PUBLIC_API_URL) };
}
