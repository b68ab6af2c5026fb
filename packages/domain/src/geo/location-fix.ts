import { type } from 'arktype';
import { timestampSchema } from '../time/timestamp.ts';
import { coordinatesSchema } from './coordinates.ts';

export const LOCATION_REPORT_INTERVAL_MS = 3000;
export const MAX_FIXES_PER_REPORT = 500;

/** The age after which the customer sees how old the driver's position is. */
export const STALE_POSITION_MS = 30_000;

const locationFixSchema = coordinatesSchema.merge({
  '+': 'delete',
  /** In server time. */
  recordedAt: timestampSchema,
  'heading?': '0 <= number <= 360',
});
export type LocationFix = typeof locationFixSchema.infer;

/** `POST /driver/locations` */
export const locationReportSchema = type({
  locations: locationFixSchema.array().atLeastLength(1).atMostLength(MAX_FIXES_PER_REPORT),
});
