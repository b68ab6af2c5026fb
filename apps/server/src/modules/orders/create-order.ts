import { randomUUID } from 'node:crypto';
import { type CreateOrderRequest, type Order, SCHEDULE_LEAD_MS } from '@mobility/domain';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { pick } from 'es-toolkit';
import type { Insertable } from 'kysely';
import { match } from 'ts-pattern';
import { ApiError } from '../../api-error.ts';
import { getViolatedConstraint } from '../../database/database-errors.ts';
import type { Database } from '../../database/database.ts';
import type { OrderRow, OrderTables } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { getRequiredCapability } from '../dispatch/capabilities.ts';
import { startSearch } from '../dispatch/offer-order.ts';
import { createSearchFields } from '../dispatch/search-fields.ts';
import { getUnexpiredEstimate, selectEstimateRoute, selectOption } from '../pricing/estimates.ts';
import { assertProfileComplete, lockCaller } from '../users/user-queries.ts';
import { attachOutstandingFees } from '../wallet/outstanding-fees.ts';
import { publishOrder } from './order-rows.ts';
import { parseBookingDetails } from './parse-booking-details.ts';
import { presentOrder } from './present-order.ts';

/** Bounds what one account can add to the job list, to dispatch and to its own `GET /sync`. */
const MAX_OPEN_ORDER_COUNT = 20;

/** The caller has locked the customer, so concurrent bookings cannot exceed the limit. */
async function assertBelowOpenOrderLimit(db: Database, customerId: string): Promise<void> {
  const { openOrderCount } = await db
    .selectFrom('orders')
    .select((eb) => eb.fn.countAll<number>().as('openOrderCount'))
    .where('customerId', '=', customerId)
    .where('endedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (openOrderCount >= MAX_OPEN_ORDER_COUNT) {
    const message = `customerId=${customerId} has reached the limit of ${MAX_OPEN_ORDER_COUNT} open orders`;
    throw new ApiError('active_order_exists', message);
  }
}

/** Inserts the order together with the route of its estimate. */
async function insertOrder(
  db: Database,
  order: Insertable<OrderTables['orders']> & { id: string },
): Promise<OrderRow> {
  const routes = { orderId: order.id, tripRoute: selectEstimateRoute(order.estimateId) };
  try {
    return await db
      .with('routes', (query) => query.insertInto('orderRoutes').values(routes))
      .insertInto('orders')
      .values(order)
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
    throw match(getViolatedConstraint(error))
      .with(
        'orders_one_per_estimate',
        () => new ApiError('estimate_used', `estimateId=${order.estimateId} already has an order`),
      )
      .with(
        'orders_one_immediate_taxi_per_customer',
        () =>
          new ApiError(
            'active_order_exists',
            `customerId=${order.customerId} has an open immediate taxi order`,
          ),
      )
      .otherwise(() => error);
  }
}

/** Books an estimate. Every priced value comes from the estimate, and none from the request. */
export async function createOrder(
  unit: UnitOfWork,
  customerId: string,
  request: CreateOrderRequest,
): Promise<Order> {
  const { db, now } = unit;
  const customer = await lockCaller(db, customerId);
  assertProfileComplete(customer);
  await assertBelowOpenOrderLimit(db, customerId);
  const estimate = await getUnexpiredEstimate(unit, {
    id: request.estimateId,
    customerId,
    orderId: null,
  });
  const option = selectOption(estimate, request.rideClass ?? null);
  const bookingDetails = parseBookingDetails(
    estimate.selection.service,
    option.rideClass,
    request.details ?? {},
  );
  const dispatchFields = estimate.scheduledAt
    ? ({
        state: 'scheduled',
        nextDispatchAt: subMilliseconds(estimate.scheduledAt, SCHEDULE_LEAD_MS),
      } as const)
    : createSearchFields(now, null);

  const orderId = randomUUID();
  const order = await insertOrder(db, {
    id: orderId,
    customerId,
    estimateId: estimate.id,
    ...pick(estimate, [
      'selection',
      'pickup',
      'dropoff',
      'scheduledAt',
      'distanceKm',
      'durationMin',
    ]),
    ...option,
    bookingDetails,
    requiredCapability: getRequiredCapability(estimate.selection, option.rideClass, bookingDetails),
    note: request.note ?? '',
    payment: request.payment,
    outstandingFeeAmount: await attachOutstandingFees(unit, customer, orderId),
    createdAt: now,
    ...dispatchFields,
  });

  publishOrder(unit, order);
  if (order.state === 'searching') {
    unit.afterCommit((context) => startSearch(context, order));
  }
  return presentOrder({ ...order, customer, driver: null }, customerId);
}
