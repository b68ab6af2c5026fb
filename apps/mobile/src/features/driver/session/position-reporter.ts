import { calculateDistanceMeters, type LocationFix } from '@mobility/domain';
import type { DeviceFix } from '../../../adapters/location/location-adapter.ts';
import type { AppDispatch, StoreState, AppThunk } from '../../../api/app-thunk.ts';
import {
  devicePositionChanged,
  selectDevicePosition,
} from '../../../common/location/location-slice.ts';
import { selectClockOffsetMs } from '../../../state/clock-slice.ts';
import { selectIsOnline, selectIsSocketOpen } from '../../../state/connection-slice.ts';
import { findOwnTrace } from '../outbox/find-own-trace.ts';
import { selectActiveLocalOrder } from '../outbox/local-orders.ts';
import type { OutboxSender } from '../outbox/outbox-sender.ts';
import { postLocations } from '../outbox/post-locations.ts';
import { toLocationFix } from './to-location-fix.ts';

/** For a stationary vehicle, and over HTTP, where a report costs several times more data. */
const SLOW_REPORT_INTERVAL_MS = 15_000;
const MIN_MOVEMENT_METERS = 10;
const FIX_TIMEOUT_MS = 20_000;

interface ReporterStore {
  dispatch: AppDispatch;
  getState: () => StoreState;
}

/** A rental is not metered and can last 30 days, so its trace ends at the handover. */
function selectTracedOrderId(state: StoreState): string | undefined {
  const order = selectActiveLocalOrder(state);
  return order?.service === 'rental' && order.state === 'in_progress' ? undefined : order?.id;
}

function selectIsMetering(state: StoreState): boolean {
  const order = selectActiveLocalOrder(state);
  return order?.state === 'in_progress' && order.service !== 'rental';
}

function appendToTrace(orderId: string, fixes: LocationFix[]): AppThunk {
  return (dispatch) => {
    const trace = dispatch(findOwnTrace());
    fixes.forEach((fix) => void trace?.appendFix(orderId, fix));
  };
}

/** Outside a trace only the latest position matters, so a failed report is not stored. */
function sendPosition(fix: LocationFix): AppThunk {
  return (dispatch, getState, { realtimeClient }) => {
    if (selectIsOnline(getState()) && !realtimeClient.sendLocations([fix])) {
      void dispatch(postLocations([fix]));
    }
  };
}

/** Records and sends the driver's fixes. It uses no timer, so it also works in the background. */
export class PositionReporter {
  readonly #store: ReporterStore;
  readonly #outboxSender: OutboxSender;
  #lastReportedFix: DeviceFix | null = null;

  constructor(store: ReporterStore, outboxSender: OutboxSender) {
    this.#store = store;
    this.#outboxSender = outboxSender;
  }

  reportFixes(deviceFixes: DeviceFix[]): void {
    const { dispatch, getState } = this.#store;
    const latestFix = deviceFixes.at(-1);
    if (!latestFix) {
      return;
    }
    dispatch(devicePositionChanged(latestFix));

    const clockOffsetMs = selectClockOffsetMs(getState());
    const tracedOrderId = selectTracedOrderId(getState());
    const isReportDue = this.#isReportDue(latestFix);
    if (tracedOrderId) {
      const fixes = deviceFixes.map((fix) => toLocationFix(fix, clockOffsetMs));
      dispatch(appendToTrace(tracedOrderId, fixes));
    } else if (isReportDue) {
      dispatch(sendPosition(toLocationFix(latestFix, clockOffsetMs)));
    }
    if (isReportDue) {
      this.#lastReportedFix = latestFix;
      void this.#outboxSender.flushOutbox();
    }
  }

  /**
   * Keeps a stationary phone that gives no fixes eligible for offers. A metered trip is exempt:
   * after a GPS failure, repeated positions would bill a moving vehicle as standing.
   */
  repeatStalePosition(): void {
    const state = this.#store.getState();
    const position = selectDevicePosition(state);
    const ageMs = Math.abs(Date.now() - (this.#lastReportedFix?.timestampMs ?? 0));
    if (position && ageMs >= FIX_TIMEOUT_MS && !selectIsMetering(state)) {
      this.reportFixes([{ ...position, timestampMs: Date.now() }]);
    }
  }

  #isReportDue(fix: DeviceFix): boolean {
    const previousFix = this.#lastReportedFix;
    // The interval is negative after the device clock was set back.
    if (
      !previousFix ||
      Math.abs(fix.timestampMs - previousFix.timestampMs) >= SLOW_REPORT_INTERVAL_MS
    ) {
      return true;
    }
    const hasMoved = calculateDistanceMeters(previousFix, fix) >= MIN_MOVEMENT_METERS;
    return hasMoved && selectIsSocketOpen(this.#store.getState());
  }
}
