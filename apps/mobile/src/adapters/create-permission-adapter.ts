import type { PermissionResponse } from 'expo';
import type { PermissionAdapter, PermissionStatus } from './adapter-types.ts';
import type { MonitoringAdapter } from './monitoring/monitoring-adapter.ts';
import { watchForeground } from './watch-foreground.ts';

interface ExpoPermission {
  getPermission: () => Promise<PermissionResponse>;
  requestPermission: () => Promise<PermissionResponse>;
}

export function createPermissionAdapter(
  expoPermission: ExpoPermission,
  { reportError }: MonitoringAdapter,
): PermissionAdapter {
  const listeners = new Set<(status: PermissionStatus) => void>();
  let hasRequested = false;

  /** Ignores `response.status`: Android reports notifications as denied before the first request. */
  function getStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
    if (granted) {
      return 'granted';
    }
    return canAskAgain && !hasRequested ? 'undetermined' : 'denied';
  }

  function publishStatus(response: PermissionResponse): PermissionStatus {
    const status = getStatus(response);
    listeners.forEach((listener) => listener(status));
    return status;
  }

  function refreshStatus(): void {
    expoPermission.getPermission().then(publishStatus).catch(reportError);
  }

  return {
    watchPermission(listener) {
      listeners.add(listener);
      refreshStatus();
      const stopWatching = watchForeground(refreshStatus);
      return () => {
        listeners.delete(listener);
        stopWatching();
      };
    },
    async requestPermission() {
      const response = await expoPermission.requestPermission();
      hasRequested = true;
      return publishStatus(response);
    },
  };
}
