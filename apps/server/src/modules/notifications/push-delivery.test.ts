import { noop } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createCustomer,
  type ServerOverrides,
  type TestServer,
  type UserClient,
} from '../../../test/index.ts';

function registerToken(user: UserClient, token: string) {
  return user.put(`/users/${user.id}/pushToken`, { token });
}

async function createPushCustomer(overrides?: ServerOverrides) {
  const server = await createTestServer(overrides);
  const customer = await createCustomer(server);
  await registerToken(customer, 'first-token');
  return { server, customer };
}

/** Causes one notification, because no driver exists. */
async function expireOrder(server: TestServer, customer: UserClient) {
  const order = await bookOrder(customer);
  await server.advanceTime({ seconds: 90 });
  return order;
}

function listStoredTokens(server: TestServer) {
  return server.context.db.selectFrom('pushTokens').select(['token', 'userId']).execute();
}

describe('push delivery', () => {
  it.each([
    ['en', 'No driver available'],
    ['mn', 'Жолооч олдсонгүй'],
  ])('uses the language %s of the user', async (language, title) => {
    const { server, customer } = await createPushCustomer();
    await customer.patch('/profile', { language });

    const order = await expireOrder(server, customer);

    expect(server.notificationSender.messages).toMatchObject([
      { token: 'first-token', notification: { title, data: { orderId: order.id } } },
    ]);
  });

  it('skips a user who disabled notifications', async () => {
    const { server, customer } = await createPushCustomer();
    await customer.patch('/profile', { notificationsEnabled: false });

    await expireOrder(server, customer);

    expect(server.notificationSender.messages).toEqual([]);
  });

  it('reaches the socket when the push service fails', async () => {
    const { server, customer } = await createPushCustomer({ errorReporter: { reportError: noop } });
    vi.spyOn(server.notificationSender, 'sendNotifications').mockRejectedValue(
      new Error('Provider failure'),
    );
    const realtime = await customer.connectRealtime();

    await expireOrder(server, customer);

    expect(await realtime.waitForEvent('notification')).toMatchObject({
      notification: { title: 'No driver available' },
    });
  });

  it('deletes a token that the push service rejects as unregistered', async () => {
    const { server, customer } = await createPushCustomer();
    vi.spyOn(server.notificationSender, 'sendNotifications').mockResolvedValue([
      { token: 'first-token', status: 'unregistered' },
    ]);

    await expireOrder(server, customer);

    expect(await listStoredTokens(server)).toEqual([]);
  });

  it.each([
    { status: 'unregistered', expectedCount: 0 },
    { status: 'failed', expectedCount: 1 },
    { status: 'delivered', expectedCount: 1 },
  ] as const)(
    'keeps $expectedCount tokens after a $status receipt',
    async ({ status, expectedCount }) => {
      const { server, customer } = await createPushCustomer();
      vi.spyOn(server.notificationSender, 'getReceipts').mockImplementation((ticketIds) =>
        Promise.resolve(ticketIds.map((ticketId) => ({ ticketId, status }))),
      );
      await expireOrder(server, customer);

      await server.advanceTime({ minutes: 15 });

      expect(await listStoredTokens(server)).toHaveLength(expectedCount);
    },
  );
});

describe('push token', () => {
  it('is deleted at sign-out', async () => {
    const { server, customer } = await createPushCustomer();

    await customer.post('/auth/sign-out');

    expect(await listStoredTokens(server)).toEqual([]);
  });

  it('replaces the previous token of the session', async () => {
    const { server, customer } = await createPushCustomer();

    await registerToken(customer, 'second-token');

    expect(await listStoredTokens(server)).toMatchObject([{ token: 'second-token' }]);
  });

  it('moves to the account that registered it last', async () => {
    const { server } = await createPushCustomer();
    const otherUser = await createCustomer(server);

    await registerToken(otherUser, 'first-token');

    expect(await listStoredTokens(server)).toMatchObject([{ userId: otherUser.id }]);
  });

  it('cannot be registered for another user', async () => {
    const { server, customer } = await createPushCustomer();
    const otherUser = await createCustomer(server);

    await expect(
      otherUser.put(`/users/${customer.id}/pushToken`, { token: 'second-token' }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});
