import { describe, expect, it } from 'vitest';
import { createSecondInstance, createTestServer } from '../create-test-server.ts';
import { AdjustableClock, createStartedOrder } from '../index.ts';

describe('an instance whose clock is behind', () => {
  it('bills no negative duration', async () => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server);
    const slowInstance = await createSecondInstance(server, {
      clock: new AdjustableClock(server.clock),
    });
    slowInstance.clock.advanceTime({ minutes: -2 });

    const completedOrder = await driver
      .withServer(slowInstance)
      .transitionOrder(order.id, 'complete');

    expect(completedOrder).toMatchObject({ durationMin: 0, endedAt: '2027-01-08T04:00:00.000Z' });
  });
});
