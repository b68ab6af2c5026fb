import type { Coordinates } from '@mobility/domain';
import type { PermissionAdapter, Unsubscribe } from '../adapter-types.ts';

export interface DeviceFix extends Coordinates {
  heading?: number;
  /** By the device clock, which can differ from server time. */
  timestampMs: number;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Reports the position while the app is in the foreground. Requires the permission. */
  watchPosition: (listener: (fix: DeviceFix) => void) => Unsubscribe;
  /**
   * Reports a fix about every `LOCATION_REPORT_INTERVAL_MS`, also with the screen locked or another
   * app in front. JavaScript timers can be suspended then, so `listener` must do its work itself.
   * Android displays `notice` while the tracking runs.
   */
  trackPosition: (
    listener: (fixes: DeviceFix[]) => void,
    notice: { title: string; body: string },
  ) => Unsubscribe;
}
