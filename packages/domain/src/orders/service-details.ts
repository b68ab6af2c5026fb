import { type } from 'arktype';
import {
  FREIGHT_SCOPES,
  FREIGHT_VEHICLES,
  PARCEL_SIZES,
  RENTAL_CATEGORIES,
} from '../catalog/services.ts';
import { createLineSchema } from '../input/text.ts';
import { weightSchema } from '../input/weight.ts';
import { timestampSchema } from '../time/timestamp.ts';
import type { LocalizedText } from '../users/user.ts';

const catalogIdSchema = createLineSchema({ minLength: 1, maxLength: 60 });

export const deliveryDetailsSchema = type({
  '+': 'delete',
  parcelSize: type.enumerated(...PARCEL_SIZES),
});

/** The rental starts at the estimate's `scheduledAt`, or now without one. */
export const rentalDetailsSchema = type({
  '+': 'delete',
  category: type.enumerated(...RENTAL_CATEGORIES),
  endAt: timestampSchema,
  withDriver: 'boolean',
});

export const freightDetailsSchema = type({
  '+': 'delete',
  scope: type.enumerated(...FREIGHT_SCOPES),
  vehicleSize: type.enumerated(...FREIGHT_VEHICLES),
  weightKg: weightSchema,
  withLoaders: 'boolean',
  /** Required for the intercity scope, where it replaces `dropoff`. */
  'cityId?': catalogIdSchema,
});

export const roadsideDetailsSchema = type({ '+': 'delete', serviceTypeId: catalogIdSchema });

/** A service with the details that determine its price. */
export type ServiceSelection =
  | { service: 'taxi'; details: object }
  | { service: 'delivery'; details: typeof deliveryDetailsSchema.infer }
  | { service: 'rental'; details: typeof rentalDetailsSchema.infer & { startAt: string } }
  | { service: 'freight'; details: typeof freightDetailsSchema.infer }
  | { service: 'service'; details: { serviceTypeId: string; serviceTypeName: LocalizedText } };
