import type { LocationObject } from 'expo-location';
import type { DeviceFix } from './location-adapter.ts';

const MIN_HEADING_SPEED_METERS_PER_SECOND = 1;

/** Keeps the previous heading at a standstill, where iOS reports -1 and Android reports 0. */
export function createFixConverter(): (location: LocationObject) => DeviceFix {
  let heading: number | undefined;
  return ({ coords, timestamp }) => {
    const isMoving = (coords.speed ?? 0) >= MIN_HEADING_SPEED_METERS_PER_SECOND;
    if (isMoving && coords.heading !== null && coords.heading >= 0) {
      heading = coords.heading;
    }
    return { lat: coords.latitude, lng: coords.longitude, heading, timestampMs: timestamp };
  };
}
