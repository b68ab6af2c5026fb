import type { LocationFix } from '@mobility/domain';
import { round } from 'es-toolkit';
import type { DeviceFix } from '../../../adapters/location/location-adapter.ts';

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

/** Converts to server time, and drops the digits that only cost mobile data. */
export function toLocationFix(
  { lat, lng, heading, timestampMs }: DeviceFix,
  clockOffsetMs: number,
): LocationFix {
  return {
    lat: round(lat, COORDINATE_DECIMAL_COUNT),
    lng: round(lng, COORDINATE_DECIMAL_COUNT),
    heading: heading === undefined ? undefined : Math.round(heading),
    recordedAt: new Date(timestampMs + clockOffsetMs).toISOString(),
  };
}
