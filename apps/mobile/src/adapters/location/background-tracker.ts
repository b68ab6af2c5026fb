import { LOCATION_REPORT_INTERVAL_MS } from '@mobility/domain';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import type { Unsubscribe } from '../adapter-types.ts';
import type { MonitoringAdapter } from '../monitoring/monitoring-adapter.ts';
import { watchForeground } from '../watch-foreground.ts';

const TASK_NAME = 'track-driver-position';

/** iOS ignores `timeInterval` and reports every second. The tolerance admits an early fix. */
const MIN_FIX_INTERVAL_MS = LOCATION_REPORT_INTERVAL_MS - 500;

interface Subscriber {
  onLocations: (locations: Location.LocationObject[]) => void;
  notice: { title: string; body: string };
}

/** With these options, both platforms track in the background under the foreground permission. */
function createTaskOptions({ notice }: Subscriber): Location.LocationTaskOptions {
  return {
    accuracy: Location.Accuracy.Highest,
    timeInterval: LOCATION_REPORT_INTERVAL_MS,
    distanceInterval: 0,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
      killServiceOnDestroy: true,
    },
  };
}

/**
 * Runs the location task while it has a subscriber. Construct it while the entry module loads,
 * because the system can run the task without mounting any view.
 */
export class BackgroundTracker {
  readonly #monitoring: MonitoringAdapter;
  #subscriber: Subscriber | null = null;
  #lastTimestampMs = 0;
  #pendingUpdate = Promise.resolve();

  constructor(monitoring: MonitoringAdapter) {
    this.#monitoring = monitoring;
    // A task error, such as a temporary loss of GPS, carries no locations and needs no action.
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) => {
      this.#handleLocations(data?.locations ?? []);
      return this.#pendingUpdate;
    });
  }

  subscribe(subscriber: Subscriber): Unsubscribe {
    this.#subscriber = subscriber;
    this.#queueUpdate();
    // Repeats a start that failed in the background or while location services were off.
    const stopWatching = watchForeground(() => this.#queueUpdate());
    return () => {
      stopWatching();
      this.#subscriber = null;
      this.#queueUpdate();
    };
  }

  #handleLocations(locations: Location.LocationObject[]): void {
    if (!this.#subscriber) {
      // The system restored the task of a terminated process.
      this.#queueUpdate();
      return;
    }
    const dueLocations = [];
    for (const location of locations) {
      // The interval is negative after the device clock was set back.
      if (Math.abs(location.timestamp - this.#lastTimestampMs) >= MIN_FIX_INTERVAL_MS) {
        this.#lastTimestampMs = location.timestamp;
        dueLocations.push(location);
      }
    }
    if (dueLocations.length > 0) {
      this.#subscriber.onLocations(dueLocations);
    }
  }

  /** Serializes the native calls, so that a slow stop cannot end the tracking that follows it. */
  #queueUpdate(): void {
    this.#pendingUpdate = this.#pendingUpdate
      .then(() => this.#updateTask())
      .catch(this.#monitoring.reportError);
  }

  async #updateTask(): Promise<void> {
    if (this.#subscriber) {
      // Android refuses to start a foreground service from the background.
      if (Platform.OS !== 'android' || AppState.currentState !== 'background') {
        await Location.startLocationUpdatesAsync(TASK_NAME, createTaskOptions(this.#subscriber));
      }
    } else if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  }
}
