import {
  isActiveState,
  isOpenState,
  ORDER_ACTIONS,
  type Order,
  type OrderAction,
  type OrderState,
  type SyncState,
} from '@mobility/domain';
import type { Duration } from 'date-fns';
import { getOwedAmount, grantBonus, voidOrder } from '../factories/operator.ts';
import {
  bookOrder,
  createCustomer,
  getPointAt,
  getTimeAfter,
  reportPosition,
  type UserClient,
} from '../index.ts';
import {
  createUniversalDriver,
  listBookings,
  listOrders,
  selectItem,
  type Simulation,
} from './simulation.ts';

interface ActionInput {
  customer: UserClient;
  driver: UserClient;
  /** Selects the action's order, booking, amount or duration. */
  variant: number;
}

type Action = (simulation: Simulation, input: ActionInput) => Promise<unknown>;

const DURATIONS: Duration[] = [
  { seconds: 16 },
  { seconds: 50 },
  { minutes: 6 },
  { minutes: 25 },
  { hours: 5 },
];
const NEXT_STEPS: Partial<Record<OrderState, OrderAction>> = {
  accepted: 'arrive',
  arrived: 'start',
  in_progress: 'complete',
};
const TRANSITION_FIELDS = { reason: 'Plans changed', expectedCancelFee: 1_000_000 };

async function advanceClock({ server, drivers }: Simulation, duration: Duration = {}) {
  await server.advanceTime(duration);
  for (const [index, driver] of drivers.entries()) {
    await reportPosition(server, driver, getPointAt(index * 100));
  }
}

function bookService(
  { server }: Simulation,
  { customer, variant }: ActionInput,
  scheduledAt?: string,
) {
  const payment = variant % 2 === 0 ? 'bonus' : 'cash';
  return bookOrder(customer, {
    ...selectItem(listBookings(server, scheduledAt), variant),
    payment,
  });
}

/** Accepts an offer if the driver is free, and applies each step until `targetState`. */
async function driveUntil(driver: UserClient, targetState: OrderState) {
  const { orders, offers } = await driver.get<SyncState>('/sync');
  let order =
    orders[0] ?? (offers[0] && (await driver.transitionOrder(offers[0].orderId, 'accept')));
  while (order && order.state !== targetState) {
    const action = NEXT_STEPS[order.state];
    order = action && (await driver.transitionOrder(order.id, action));
  }
  return order;
}

async function cancelLate(simulation: Simulation, { driver, variant }: ActionInput) {
  const order = await driveUntil(driver, 'arrived');
  const customer = simulation.customers.find(({ id }) => id === order?.customerId);
  if (order && customer) {
    await advanceClock(simulation, { minutes: 5 });
    await (variant % 2 === 0
      ? customer.cancelOrder(order.id, TRANSITION_FIELDS)
      : driver.transitionOrder(order.id, 'reportNoShow'));
  }
}

async function transitionOpenOrder(
  simulation: Simulation,
  user: UserClient,
  variant: number,
  action?: OrderAction,
) {
  const openOrders = (await listOrders(simulation)).filter(({ state }) => isOpenState(state));
  const order = selectItem(openOrders, variant);
  return order && action && user.transitionOrder(order.id, action, TRANSITION_FIELDS);
}

async function voidMatchingOrder(
  simulation: Simulation,
  variant: number,
  isMatch: (order: Order) => boolean,
) {
  const order = selectItem((await listOrders(simulation)).filter(isMatch), variant);
  return order && voidOrder(simulation.server, order.id);
}

/** Deletes the account of `user`, and replaces it in `users` with a new one for the same number. */
async function replaceAccount(
  simulation: Simulation,
  users: UserClient[],
  user: UserClient,
  createAccount: (index: number) => Promise<UserClient>,
) {
  const index = users.indexOf(user);
  await user.delete('/profile');
  // The next sign-in code must be outside the number's rate limit window.
  await simulation.server.advanceTime({ hours: 1 });
  users[index] = await createAccount(index);
  await advanceClock(simulation);
}

export const ACTIONS = {
  book: (simulation, input) => bookService(simulation, input),
  schedule: (simulation, input) =>
    bookService(simulation, input, getTimeAfter(simulation.server, { minutes: 35 })),
  acceptOffer: (_simulation, { driver }) => driveUntil(driver, 'accepted'),
  startOrder: (_simulation, { driver }) => driveUntil(driver, 'in_progress'),
  completeOrder: (_simulation, { driver }) => driveUntil(driver, 'completed'),
  cancelLate,
  claimJob: (simulation, { driver, variant }) =>
    transitionOpenOrder(simulation, driver, variant, 'claim'),
  cancelAsDriver: async (_simulation, { driver }) => {
    const order = await driveUntil(driver, 'accepted');
    return order && driver.cancelOrder(order.id, TRANSITION_FIELDS);
  },
  cancelAsCustomer: (simulation, { customer, variant }) =>
    transitionOpenOrder(simulation, customer, variant, 'cancel'),
  applyAnyAction: (simulation, { driver, variant }) =>
    transitionOpenOrder(simulation, driver, variant, selectItem(ORDER_ACTIONS, variant)),
  advanceClock: (simulation, { variant }) =>
    advanceClock(simulation, selectItem(DURATIONS, variant)),
  voidOrder: (simulation, { variant }) => voidMatchingOrder(simulation, variant, () => true),
  voidOrderWithFee: (simulation, { variant }) =>
    voidMatchingOrder(
      simulation,
      variant,
      (order) => order.cancelFee + order.outstandingFeeAmount > 0,
    ),
  completeAsOperator: async (simulation, { variant }) => {
    const order = (await listOrders(simulation)).find(({ state }) => isActiveState(state));
    return (
      order &&
      simulation.server.operator.post(`/operator/orders/${order.id}/complete`, {
        finalFare: variant * 100,
      })
    );
  },
  adjustBonus: ({ server }, { customer, variant }) =>
    grantBonus(server, customer.phone, (variant - 200) * 50),
  settleDriver: async ({ server }, { driver }) =>
    server.operator.post(`/operator/drivers/${driver.id}/settlements`, {
      amount: await getOwedAmount(driver),
    }),
  deleteCustomer: (simulation, { customer }) =>
    replaceAccount(simulation, simulation.customers, customer, () =>
      createCustomer(simulation.server, customer),
    ),
  deleteDriver: (simulation, { driver }) =>
    replaceAccount(simulation, simulation.drivers, driver, (index) =>
      createUniversalDriver(simulation.server, index, driver.phone),
    ),
} satisfies Record<string, Action>;
