import type { ChatMessage, Page } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createCustomer,
  createDriver,
  createOfferedOrder,
  listMessages,
  sendMessage,
} from '../../../test/index.ts';

async function createReassignedOrder() {
  const server = await createTestServer();
  const { customer, driver: previousDriver, order } = await createAcceptedOrder(server);
  await sendMessage(customer, order.id, 'The door code is 4711');
  const nextDriver = await createDriver(server);
  await previousDriver.cancelOrder(order.id, { reason: 'Flat tyre' });
  await nextDriver.transitionOrder(order.id, 'accept');
  return { previousDriver, nextDriver, order };
}

describe('GET /orders/:id/messages', () => {
  it('pages from the newest message to the oldest', async () => {
    const { customer, driver, order } = await createAcceptedOrder(await createTestServer());
    await sendMessage(customer, order.id, 'First');
    await sendMessage(driver, order.id, 'Second');
    const path = `/orders/${order.id}/messages`;

    const firstPage = await customer.get<Page<ChatMessage>>(path, { limit: 1 });
    const secondPage = await customer.get(path, { cursor: String(firstPage.nextCursor) });

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ text: 'Second' }] },
      { items: [{ text: 'First' }], nextCursor: null },
    ]);
  });

  it('is empty for an order without a driver', async () => {
    const { customer, order } = await createOfferedOrder(await createTestServer());

    expect(await listMessages(customer, order.id)).toEqual([]);
  });

  it('returns not_found to a user who is not a party', async () => {
    const server = await createTestServer();
    const { order } = await createAcceptedOrder(server);

    await expect(listMessages(await createCustomer(server), order.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('hides the previous conversation from a replacement driver', async () => {
    const { nextDriver, order } = await createReassignedOrder();

    expect(await listMessages(nextDriver, order.id)).toEqual([]);
  });

  it('returns not_found to a driver who cancelled', async () => {
    const { previousDriver, order } = await createReassignedOrder();

    await expect(listMessages(previousDriver, order.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('POST /orders/:id/messages/read', () => {
  it('marks only the messages of the other party', async () => {
    const { customer, driver, order } = await createAcceptedOrder(await createTestServer());
    await sendMessage(customer, order.id, 'Question');
    await sendMessage(driver, order.id, 'Answer');

    await driver.post(`/orders/${order.id}/messages/read`);

    expect(await listMessages(customer, order.id)).toMatchObject([
      { text: 'Answer', isRead: false },
      { text: 'Question', isRead: true },
    ]);
  });

  it('sends the read message to its sender', async () => {
    const { customer, driver, order } = await createAcceptedOrder(await createTestServer());
    const { id } = await sendMessage(customer, order.id);
    const realtime = await customer.connectRealtime();

    await driver.post(`/orders/${order.id}/messages/read`);

    expect(await realtime.waitForEvent('message')).toMatchObject({ message: { id, isRead: true } });
  });
});
