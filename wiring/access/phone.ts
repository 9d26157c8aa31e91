import { bundledOperator } from '../../services/phone/operator';
import type { AccessServices } from './services';

export function accessPhone(): AccessServices {
  return { operator: bundledOperator() };
}
