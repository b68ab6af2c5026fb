import {
  type BookingDetails,
  cargoSchema,
  customerCarSchema,
  recipientSchema,
  type RideClass,
  type Service,
} from '@mobility/domain';
import { type } from 'arktype';
import { match } from 'ts-pattern';
import { parseValue } from '../../http/validation.ts';

const driverHireRequestSchema = type({ details: customerCarSchema });
const deliveryRequestSchema = type({ details: recipientSchema });
const freightRequestSchema = type({ details: cargoSchema });

/** Validates the unpriced details that the service requires, and drops all others. */
export function parseBookingDetails(
  service: Service,
  rideClass: RideClass | null,
  details: object,
): BookingDetails {
  return match({ service, rideClass })
    .with(
      { rideClass: 'driverHire' },
      () => parseValue({ details }, driverHireRequestSchema).details,
    )
    .with({ service: 'delivery' }, () => parseValue({ details }, deliveryRequestSchema).details)
    .with({ service: 'freight' }, () => parseValue({ details }, freightRequestSchema).details)
    .otherwise(() => ({}));
}
