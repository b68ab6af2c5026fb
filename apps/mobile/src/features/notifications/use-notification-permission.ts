import { useEffect, useState } from 'react';
import type { PermissionStatus } from '../../adapters/adapter-types.ts';
import { useAdapters } from '../../adapters/adapters.ts';

/** Returns null until the system has reported the status. */
export function useNotificationPermission(): PermissionStatus | null {
  const { notifications } = useAdapters();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  useEffect(() => notifications.watchPermission(setPermission), [notifications]);
  return permission;
}
