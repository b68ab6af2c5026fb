import { type } from 'arktype';
import { RIDE_CLASSES, SERVICES, TRANSMISSIONS } from '../catalog/services.ts';
import { phoneSchema } from '../input/phone.ts';
import { plateSchema } from '../input/plate.ts';
import { createTextSchema } from '../input/text.ts';
import { addressSchema } from '../places/place.ts';
import { paymentMethodSchema } from '../pricing/payment.ts';
import { timestampSchema } from '../time/timestamp.ts';
import { nameSchema } from '../users/user.ts';
import { ORDER_ACTIONS } from './order-state.ts';

export const MAX_NOTE_LENGTH = 200;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_SUPPORT_MESSAGE_LENGTH = 1000;

const noteSchema = createTextSchema({ maxLength: MAX_NOTE_LENGTH });

/** Required for the `driverHire` class. */
export const customerCarSchema = type({
  '+': 'delete',
  plate: plateSchema,
  transmission: type.enumerated(...TRANSMISSIONS),
});

/** Required for delivery. */
export const recipientSchema = type({
  '+': 'delete',
  recipientName: nameSchema,
  recipientPhone: phoneSchema,
});

/** Required for freight. */
export const cargoSchema = type({
  '+': 'delete',
  cargoDescription: createTextSchema({ minLength: 1, maxLength: MAX_NOTE_LENGTH }),
});

/** The details that do not affect the price. */
export type BookingDetails = Partial<
  typeof customerCarSchema.infer & typeof recipientSchema.infer & typeof cargoSchema.infer
>;

/** `POST /orders`. The estimate's service selects the schema that validates `details`. */
export const createOrderSchema = type({
  estimateId: 'string.uuid',
  'rideClass?': type.enumerated(...RIDE_CLASSES, null),
  payment: paymentMethodSchema,
  'note?': noteSchema.or('null'),
  'details?': type('object | null').as<BookingDetails | null>(),
});
export type CreateOrderRequest = typeof createOrderSchema.infer;

/** `GET /orders`, newest first. `role` defaults to both, and `status` to every state. */
export const orderFilterSchema = type({
  'role?': "'customer' | 'driver'",
  'status?': "'open' | 'past'",
  'service?': type.enumerated(...SERVICES),
});
export type OrderFilter = typeof orderFilterSchema.infer;

/** `POST /orders/:id/transition` */
export const transitionSchema = type({
  action: type.enumerated(...ORDER_ACTIONS),
  /** Required when a driver cancels. */
  'reason?': noteSchema,
  'expectedCancelFee?': 'number.integer >= 0',
  /** When the driver pressed Arrived, Start or Complete, for a step that was queued offline. */
  'occurredAt?': timestampSchema,
});
export type TransitionRequest = typeof transitionSchema.infer;

/** `POST /orders/:id/rating` returns the Order. */
export const ratingSchema = type({
  stars: '1 <= number.integer <= 5',
  'comment?': createTextSchema({ maxLength: MAX_COMMENT_LENGTH }),
});
export type RatingRequest = typeof ratingSchema.infer;

/** `POST /orders/:id/destination/estimate` returns an Estimate for the whole trip. */
export const destinationEstimateSchema = type({ dropoff: addressSchema });

/** `PUT /orders/:id/destination` confirms that estimate and returns the Order. */
export const changeDestinationSchema = type({ estimateId: 'string.uuid' });

export const SUPPORT_TOPICS = ['lostItem', 'fare', 'other'] as const;
export type SupportTopic = (typeof SUPPORT_TOPICS)[number];

/** `POST /orders/:id/support` and, about the account, `POST /support` return `{id}`. */
export const supportRequestSchema = type({
  topic: type.enumerated(...SUPPORT_TOPICS),
  message: createTextSchema({ minLength: 1, maxLength: MAX_SUPPORT_MESSAGE_LENGTH }),
});
export type SupportRequest = typeof supportRequestSchema.infer;
