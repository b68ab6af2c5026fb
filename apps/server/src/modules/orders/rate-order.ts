import type { Order, RatingRequest } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { getOrder } from './order-queries.ts';
import { lockCustomerOrder, updateOrder } from './order-rows.ts';

export async function rateOrder(
  unit: UnitOfWork,
  customerId: string,
  orderId: string,
  { stars, comment = '' }: RatingRequest,
): Promise<Order> {
  const order = await lockCustomerOrder(unit.db, customerId, orderId);
  if (order.state !== 'completed') {
    throw new ApiError(
      'invalid_order_state',
      `Cannot rate orderId=${orderId} in state=${order.state}`,
    );
  }
  if (order.ratingStars !== null) {
    throw new ApiError('order_already_rated', `orderId=${orderId} already has a rating`);
  }

  await updateOrder(unit, order, { ratingStars: stars, ratingComment: comment });
  await unit.db
    .updateTable('drivers')
    .set((eb) => ({
      ratingSum: eb('ratingSum', '+', stars),
      ratingCount: eb('ratingCount', '+', 1),
    }))
    .where('userId', '=', order.driverId)
    .execute();
  return getOrder(unit.db, customerId, orderId);
}
