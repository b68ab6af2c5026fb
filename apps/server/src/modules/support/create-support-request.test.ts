import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createCompletedOrder,
  createCustomer,
  createDriver,
  createStartedOrder,
  reviewDriver,
  type UserClient,
  type WriteOptions,
} from '../../../test/index.ts';

const REQUEST = { topic: 'lostItem', message: 'I left my gloves' };

function requestSupport(user: UserClient, orderId: string, options?: WriteOptions) {
  return user.post<{ id: string }>(`/orders/${orderId}/support`, REQUEST, options);
}

describe('POST /orders/:id/support', () => {
  it('stores one request for a repeated idempotency key', async () => {
    const server = await createTestServer();
    const { customer, order } = await createCompletedOrder(server);

    const { id } = await requestSupport(customer, order.id, { idempotencyKey: 'key' });
    await requestSupport(customer, order.id, { idempotencyKey: 'key' });

    expect(await server.operator.get('/operator/support-requests')).toMatchObject({
      items: [{ id, ...REQUEST }],
    });
  });

  it('mails the message and the phone number to the operator', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server, { phone: '99112233' });
    const { order } = await createCompletedOrder(server, { customer });

    await requestSupport(customer, order.id);
    await server.runJobs();

    expect(server.mailSender.mails).toContainEqual({
      to: 'operator@example.com',
      subject: 'Support request: lost item',
      text: expect.stringMatching(/Phone: 9911 2233.*I left my gloves/s),
    });
  });

  it('rejects an order that has not ended', async () => {
    const { customer, order } = await createStartedOrder(await createTestServer());

    await expect(requestSupport(customer, order.id)).rejects.toMatchObject({
      code: 'invalid_order_state',
    });
  });

  it('returns not_found to a user who is not a party', async () => {
    const server = await createTestServer();
    const { order } = await createCompletedOrder(server);

    await expect(requestSupport(await createCustomer(server), order.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('rejects the 11th request in an hour', async () => {
    const { customer, order } = await createCompletedOrder(await createTestServer());
    await Promise.all(range(10).map(() => requestSupport(customer, order.id)));

    await expect(requestSupport(customer, order.id)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });
});

describe('POST /support', () => {
  const accountRequest = { topic: 'other', message: 'I renewed my licence' };

  it('stores the request of a suspended driver without an order', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);
    await reviewDriver(server, driver.id, { status: 'suspended', reason: 'Licence expired' });

    await driver.post('/support', accountRequest);

    expect(await server.operator.get('/operator/support-requests')).toMatchObject({
      items: [{ userId: driver.id, orderId: null, message: 'I renewed my licence' }],
    });
  });

  it('mails the role of the sender to the operator', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);

    await driver.post('/support', accountRequest);
    await server.runJobs();

    expect(server.mailSender.mails).toContainEqual({
      to: 'operator@example.com',
      subject: 'Support request: other',
      text: expect.stringMatching(/\(driver\).*Order: none/s),
    });
  });
});
