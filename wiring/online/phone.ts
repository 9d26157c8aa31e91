import { createHttpBackend } from '../../services/http/backend';
import { bundledOperator } from '../../services/phone/operator';
import type { OnlineServices } from './services';

export function onlinePhone(): OnlineServices {
  return { backend: createHttpBackend(bundledOperator().apiUrl) };
}
