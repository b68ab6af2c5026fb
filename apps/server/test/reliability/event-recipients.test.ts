import type { ServerEvent } from '@mobility/domain';
import { groupBy, mapValues, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createSecondInstance, createTestServer } from '../create-test-server.ts';
import {
  bookOrder,
  createCustomer,
  type RealtimeClient,
  sendMessage,
  TAXI_REQUEST,
} from '../index.ts';
import { type Caller, createScenario, type Scenario } from './create-scenario.ts';

const CONNECTED_CALLERS = [
  'customer',
  'driver',
  'otherCustomer',
  'unassignedDriver',
  'cancelledDriver',
  'pendingDriver',
  'suspendedDriver',
] as const;

/** An event type without an entry fails the type check. */
const EXPECTED_RECIPIENTS: Record<ServerEvent['type'], readonly Caller[]> = {
  heartbeat: CONNECTED_CALLERS,
  order: ['customer', 'driver'],
  message: ['customer', 'driver'],
  notification: ['customer', 'driver'],
  resourceChanged: ['customer', 'driver'],
  driverPosition: ['customer'],
  offer: ['driver'],
  offerWithdrawn: ['driver'],
  ack: ['driver'],
  error: ['driver'],
};

async function causeEveryEvent(
  { server, callers, orderId }: Scenario,
  driverConnection: RealtimeClient,
) {
  const { customer, driver, cancelledDriver } = callers;
  const fix = { ...TAXI_REQUEST.pickup, recordedAt: server.clock.getTime() };
  driverConnection.sendMessage({ type: 'unknown' });
  driverConnection.sendMessage({ type: 'locations', locations: [fix], requestId: 1 });
  await driverConnection.waitForEvent('ack');
  await sendMessage(customer, orderId);
  for (const action of ['arrive', 'start', 'complete'] as const) {
    await driver.transitionOrder(orderId, action);
  }
  await cancelledDriver.setAvailability(false);
  await customer.cancelOrder((await bookOrder(customer)).id);
  await server.context.backgroundTasks.waitUntilIdle();
}

describe('WebSocket events', () => {
  it('reach only the users whom they concern', async () => {
    const server = await createTestServer();
    const scenario = await createScenario(server);
    await server.context.backgroundTasks.waitUntilIdle();
    const driverConnection = await scenario.callers.driver.connectRealtime();
    const subscribers = await Promise.all(
      CONNECTED_CALLERS.map(async (caller) => ({
        caller,
        connection:
          caller === 'driver' ? driverConnection : await scenario.callers[caller].connectRealtime(),
      })),
    );

    await causeEveryEvent(scenario, driverConnection);
    // The close frame follows every event that the server sent.
    subscribers.forEach(({ connection }) => connection.socket.close());
    await Promise.all(subscribers.map(({ connection }) => connection.closed));

    const deliveries = subscribers.flatMap(({ caller, connection }) =>
      connection.events.map(({ type }) => ({ type, caller })),
    );
    const recipients = mapValues(
      groupBy(deliveries, (delivery) => delivery.type),
      (typeDeliveries) => uniq(typeDeliveries.map((delivery) => delivery.caller)),
    );
    expect(recipients).toEqual(EXPECTED_RECIPIENTS);
  });
});

describe('the end of a session', () => {
  it.each([
    { method: 'POST', path: '/auth/sign-out' },
    { method: 'DELETE', path: '/profile' },
  ])('by $method $path closes its sockets on both instances', async ({ method, path }) => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const connections = [
      await customer.connectRealtime(),
      await customer.withServer(await createSecondInstance(server)).connectRealtime(),
    ];

    await customer.sendRequest(path, { method });

    expect(await Promise.all(connections.map(({ closed }) => closed))).toEqual([4401, 4401]);
  });
});
