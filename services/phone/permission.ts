import { type PermissionResponse, PermissionStatus } from 'expo';
import type { Permission } from '../permission';

export function toPermission(response: PermissionResponse): Permission {
  if (response.granted) return 'granted';
  if (response.status === PermissionStatus.UNDETERMINED) return 'unasked';
  return response.canAskAgain ? 'denied' : 'blocked';
}
