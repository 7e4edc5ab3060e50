import type { PermissionResponse } from 'expo';
import type { Permission } from '../ports/permission.ts';

export function toPermission({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}
