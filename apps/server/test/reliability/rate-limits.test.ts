import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createSecondInstance, createTestServer } from '../create-test-server.ts';
import {
  bookOrder,
  createAcceptedOrder,
  createCustomer,
  sendMessage,
  TAXI_REQUEST,
  type TestServer,
  uploadPhoto,
  type UserClient,
} from '../index.ts';
import { countOutcomes, getOutcome } from './get-outcome.ts';

interface OrderIds {
  activeOrderId: string;
  endedOrderId: string;
}

function requestSupport(customer: UserClient, { endedOrderId }: OrderIds) {
  return customer.post(`/orders/${endedOrderId}/support`, { topic: 'other', message: 'Hello' });
}

const RATE_LIMITS: {
  name: string;
  maxCount: number;
  windowSeconds: number;
  sendRequest: (customer: UserClient, orderIds: OrderIds) => Promise<unknown>;
}[] = [
  {
    name: 'estimates',
    maxCount: 60,
    windowSeconds: 60,
    sendRequest: (customer) => customer.createEstimate(TAXI_REQUEST),
  },
  {
    name: 'place searches',
    maxCount: 120,
    windowSeconds: 60,
    sendRequest: (customer) => customer.get('/places', { query: '' }),
  },
  {
    name: 'messages',
    maxCount: 30,
    windowSeconds: 60,
    sendRequest: (customer, { activeOrderId }) => sendMessage(customer, activeOrderId),
  },
  {
    name: 'photos',
    maxCount: 30,
    windowSeconds: 3600,
    sendRequest: (customer) => uploadPhoto(customer),
  },
  { name: 'support requests', maxCount: 10, windowSeconds: 3600, sendRequest: requestSupport },
];

/** Returns a customer whose rate limit windows are empty. */
async function createCustomerWithOrders(server: TestServer) {
  const customer = await createCustomer(server);
  const endedOrder = await customer.cancelOrder((await bookOrder(customer)).id);
  const { order } = await createAcceptedOrder(server, { customer });
  server.clock.advanceTime({ minutes: 1 });
  return { customer, orderIds: { activeOrderId: order.id, endedOrderId: endedOrder.id } };
}

async function requestCode(server: TestServer, phone: string, forwardedFor?: string) {
  const response = await server.anonymous.sendRequest('/auth/code', {
    method: 'POST',
    json: { phone },
    headers: { 'X-Forwarded-For': forwardedFor },
  });
  return response.status;
}

describe('the rate limits of a user', () => {
  it.each(RATE_LIMITS)(
    'allow $maxCount $name per $windowSeconds s on two instances together',
    async ({ maxCount, windowSeconds, sendRequest }) => {
      const server = await createTestServer();
      const { customer, orderIds } = await createCustomerWithOrders(server);
      const clients = [customer, customer.withServer(await createSecondInstance(server))];

      await Promise.all(
        range(maxCount / 2).flatMap(() => clients.map((client) => sendRequest(client, orderIds))),
      );

      await expect(sendRequest(customer, orderIds)).rejects.toMatchObject({
        code: 'rate_limited',
        details: { retryAfterSeconds: windowSeconds },
      });
    },
  );

  it('reset when the window ends', async () => {
    const server = await createTestServer();
    const { customer, orderIds } = await createCustomerWithOrders(server);
    await countOutcomes(range(11).map(() => requestSupport(customer, orderIds)));

    server.clock.advanceTime({ hours: 1 });

    expect(await getOutcome(requestSupport(customer, orderIds))).toBe('ok');
  });
});

describe('the sign-in code limit', () => {
  it('of a number is shared between instances', async () => {
    const server = await createTestServer();
    const secondInstance = await createSecondInstance(server);
    for (const instance of range(3).flatMap(() => [server, secondInstance])) {
      await requestCode(instance, '99110001');
      server.clock.advanceTime({ minutes: 1 });
    }

    expect(await requestCode(server, '99110001')).toBe(429);
  });

  it.each([
    {
      behaviour: 'ignores X-Forwarded-For without a trusted proxy',
      trustedProxyCount: 0,
      forwardedFor: '192.0.2.2',
      expectedStatus: 429,
    },
    {
      behaviour: 'separates the clients of a trusted proxy',
      trustedProxyCount: 1,
      forwardedFor: '192.0.2.2',
      expectedStatus: 200,
    },
    {
      behaviour: 'ignores an entry that the client prepended',
      trustedProxyCount: 1,
      forwardedFor: '192.0.2.2, 192.0.2.1',
      expectedStatus: 429,
    },
  ])('of an address $behaviour', async ({ trustedProxyCount, forwardedFor, expectedStatus }) => {
    const server = await createTestServer({
      config: { trustedProxyCount, codeLimitPerAddress: 1 },
    });
    await requestCode(await createSecondInstance(server), '99110001', '192.0.2.1');

    expect(await requestCode(server, '99110002', forwardedFor)).toBe(expectedStatus);
  });
});
