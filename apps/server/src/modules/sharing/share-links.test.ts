import { basename } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createCompletedOrder,
  findStoredText,
  shareOrder,
} from '../../../test/index.ts';

async function createEndedSharedOrder() {
  const server = await createTestServer();
  const { customer, order } = await createAcceptedOrder(server);
  const url = await shareOrder(customer, order.id);
  await customer.cancelOrder(order.id);
  return { server, customer, url };
}

describe('share link', () => {
  it('has the public origin and a token of 24 characters', async () => {
    const server = await createTestServer({ config: { publicUrl: 'https://rides.example.com' } });
    const { customer, order } = await createAcceptedOrder(server);

    expect(await shareOrder(customer, order.id)).toMatch(
      /^https:\/\/rides\.example\.com\/trip\/[\w-]{24}$/,
    );
  });

  it('is the same for every request', async () => {
    const { customer, order } = await createAcceptedOrder(await createTestServer());
    const firstUrl = await shareOrder(customer, order.id);

    expect(await shareOrder(customer, order.id)).toBe(firstUrl);
  });

  it('has a token that no table holds', async () => {
    const { server, url } = await createEndedSharedOrder();

    expect(await findStoredText(server, [basename(url)])).toEqual([]);
  });

  it('is refused to the driver', async () => {
    const { driver, order } = await createAcceptedOrder(await createTestServer());

    await expect(shareOrder(driver, order.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is refused for an ended order', async () => {
    const { customer, order } = await createCompletedOrder(await createTestServer());

    await expect(shareOrder(customer, order.id)).rejects.toMatchObject({
      code: 'invalid_order_state',
    });
  });

  it.each([
    { hours: 23, expectedStatus: 200 },
    { hours: 24, expectedStatus: 404 },
  ])('answers $expectedStatus at $hours hours after the end', async ({ hours, expectedStatus }) => {
    const { server, url } = await createEndedSharedOrder();

    server.clock.advanceTime({ hours });

    expect((await fetch(url)).status).toBe(expectedStatus);
  });

  it('answers 404 after the customer deleted the account', async () => {
    const { customer, url } = await createEndedSharedOrder();

    await customer.delete('/profile');

    expect((await fetch(url)).status).toBe(404);
  });
});
