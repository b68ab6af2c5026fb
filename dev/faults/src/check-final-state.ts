import { type Earnings, type Order, type Page, SIGNUP_BONUS } from '@mobility/domain';
import { checkInvariants } from '@mobility/server';
import type { TestServer } from '@mobility/server/test';
import { sumBy, xor } from 'es-toolkit';
import { checkHistory } from './check-history.ts';
import { type RunContext, waitUntil } from './run-context.ts';
import type { SimulatedApp } from './simulated-app.ts';

const CONVERGENCE_TIMEOUT_MS = 30_000;

async function listAllOrders(server: TestServer, cursor?: string): Promise<Order[]> {
  const { items, nextCursor } = await server.operator.get<Page<Order>>('/operator/orders', {
    limit: 100,
    cursor,
  });
  return nextCursor ? [...items, ...(await listAllOrders(server, nextCursor))] : items;
}

function formatRevision({ id, version, state }: Order): string {
  return `orderId=${id} version=${version} state=${state}`;
}

function checkConvergence({ user, ordersById }: SimulatedApp, orders: Order[]): string[] {
  const userOrders = orders.filter(({ customerId, driverId }) =>
    [customerId, driverId].includes(user.id),
  );
  return xor(userOrders.map(formatRevision), [...ordersById.values()].map(formatRevision)).map(
    (revision) => `userId=${user.id} and the server disagree on ${revision}`,
  );
}

/** Compares the user's balances with the sums of the orders that the app received. */
async function checkBalances(server: TestServer, app: SimulatedApp): Promise<string[]> {
  const user = app.user.withServer(server);
  const orders = [...app.ordersById.values()];
  const bookedOrders = orders.filter((order) => order.customerId === user.id);
  const drivenOrders = orders.filter((order) => order.driverId === user.id);
  const expectedBalance =
    SIGNUP_BONUS + sumBy(bookedOrders, (order) => order.rewardAmount - order.bonusUsed);
  const expectedOwedAmount = sumBy(drivenOrders, (order) =>
    order.state === 'completed' ? order.bonusUsed - order.outstandingFeeAmount : order.cancelFee,
  );

  const { bonusBalance } = await user.getWallet();
  const { owedAmount } = await user.get<Earnings>('/driver/earnings');
  if (bonusBalance === expectedBalance && owedAmount === expectedOwedAmount) {
    return [];
  }
  return [
    `userId=${user.id} has bonusBalance=${bonusBalance} owedAmount=${owedAmount}, expected ${expectedBalance} and ${expectedOwedAmount}`,
  ];
}

/** Returns every violation. The apps must converge through their own events and polls. */
export async function checkFinalState(
  context: RunContext,
  server: TestServer,
  apps: SimulatedApp[],
): Promise<string[]> {
  const { history, instances } = context;
  const { db, clock } = server.context;
  const orders = await listAllOrders(server);
  for (const { state, cancelFee } of orders) {
    history.countEvent(cancelFee > 0 ? 'Orders cancelled with a fee' : `Orders ${state}`);
  }

  const listDisagreements = (): string[] => apps.flatMap((app) => checkConvergence(app, orders));
  const timeoutSignal = AbortSignal.timeout(CONVERGENCE_TIMEOUT_MS);
  await waitUntil(context, () => timeoutSignal.aborted || listDisagreements().length === 0);

  const storedFixes = await db.selectFrom('tripFixes').select(['orderId', 'recordedAt']).execute();
  const invariantViolations = await checkInvariants(db, clock.getTime());
  const balanceViolations = await Promise.all(apps.map((app) => checkBalances(server, app)));
  const crashedInstances = instances.filter((instance) => instance.crashCount > 0);
  const hasCompletedOrder = orders.some((order) => order.state === 'completed');
  return [
    ...(hasCompletedOrder ? [] : ['No order reached state=completed']),
    ...history.violations,
    ...checkHistory(history, orders, storedFixes),
    ...invariantViolations.map(
      ({ invariant, subjectId }) => `${invariant} fails for id=${subjectId}`,
    ),
    ...listDisagreements(),
    ...balanceViolations.flat(),
    ...crashedInstances.map(({ crashCount }) => `An instance has crashCount=${crashCount}`),
  ];
}
