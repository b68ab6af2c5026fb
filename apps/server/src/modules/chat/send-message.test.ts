import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createSecondInstance, createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createClaimedOrder,
  createCompletedOrder,
  createCustomer,
  createOfferedOrder,
  listMessages,
  sendMessage,
} from '../../../test/index.ts';

describe('POST /orders/:id/messages', () => {
  it.each(['customer', 'driver'] as const)(
    'sends the event to the %s on another instance',
    async (role) => {
      const server = await createTestServer();
      const { order, ...parties } = await createAcceptedOrder(server);
      const realtime = await parties[role]
        .withServer(await createSecondInstance(server))
        .connectRealtime();

      const message = await sendMessage(parties.customer, order.id, 'ө'.repeat(500));

      expect(await realtime.waitForEvent('message')).toEqual({ type: 'message', message });
    },
  );

  it('notifies the recipient without the text', async () => {
    const { customer, driver, order } = await createAcceptedOrder(await createTestServer());
    const realtime = await customer.connectRealtime();

    await sendMessage(driver, order.id, 'I am at the gate');

    const { notification } = await realtime.waitForEvent(
      'notification',
      (event) => event.notification.data.kind === 'message',
    );
    expect(notification).toEqual({
      title: 'New message',
      body: 'Your driver sent you a message.',
      data: { kind: 'message', orderId: order.id },
    });
  });

  it('stores one message for concurrent requests with the same id', async () => {
    const { customer, order } = await createAcceptedOrder(await createTestServer());
    const id = randomUUID();

    await Promise.all(range(5).map(() => sendMessage(customer, order.id, 'Hello', id)));

    expect(await listMessages(customer, order.id)).toHaveLength(1);
  });

  it('returns the stored message for a retry after the order ended', async () => {
    const { customer, order } = await createAcceptedOrder(await createTestServer());
    const message = await sendMessage(customer, order.id);
    await customer.cancelOrder(order.id);

    expect(await sendMessage(customer, order.id, message.text, message.id)).toEqual(message);
  });

  it('rejects the id of a message by another sender', async () => {
    const { customer, driver, order } = await createAcceptedOrder(await createTestServer());
    const { id } = await sendMessage(customer, order.id);

    await expect(sendMessage(driver, order.id, 'Hi', id)).rejects.toMatchObject({
      details: { field: 'id' },
    });
  });

  it('rejects blank text', async () => {
    const { customer, order } = await createAcceptedOrder(await createTestServer());

    await expect(sendMessage(customer, order.id, ' \n')).rejects.toMatchObject({
      details: { field: 'text' },
    });
  });

  it.each([
    ['searching', createOfferedOrder],
    ['scheduled', createClaimedOrder],
    ['completed', createCompletedOrder],
  ])('rejects a message in the %s state', async (_state, createOrder) => {
    const { customer, order } = await createOrder(await createTestServer());

    await expect(sendMessage(customer, order.id)).rejects.toMatchObject({
      code: 'invalid_order_state',
    });
  });

  it('returns not_found to a user who is not a party', async () => {
    const server = await createTestServer();
    const { order } = await createAcceptedOrder(server);

    await expect(sendMessage(await createCustomer(server), order.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('rejects the 31st message in a minute', async () => {
    const { customer, order } = await createAcceptedOrder(await createTestServer());
    await Promise.all(range(30).map(() => sendMessage(customer, order.id)));

    await expect(sendMessage(customer, order.id)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});
