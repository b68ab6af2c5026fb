import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { createLateCancellation, type TestServer } from '../../../test/index.ts';

const QUEUED_STEP = { occurredAt: '2027-01-08T04:00:00Z' };
const CONFLICT_ERROR = { status: 409, code: 'order_cancelled' };

async function listConflictMails(server: TestServer) {
  await server.runJobs();
  return server.mailSender.mails.filter(
    (mail) => mail.subject === 'A driver continued a cancelled order',
  );
}

describe('a driver step that reaches a cancelled order', () => {
  it('is reported to the operator once if it was queued offline', async () => {
    const server = await createTestServer();
    const { driver, order } = await createLateCancellation(server);

    await expect(driver.transitionOrder(order.id, 'start', QUEUED_STEP)).rejects.toMatchObject(
      CONFLICT_ERROR,
    );
    await expect(driver.transitionOrder(order.id, 'complete', QUEUED_STEP)).rejects.toMatchObject(
      CONFLICT_ERROR,
    );

    expect(await listConflictMails(server)).toMatchObject([
      { to: 'operator@example.com', text: expect.stringContaining(order.id) },
    ]);
  });

  it('is not reported to the operator if it was sent online', async () => {
    const server = await createTestServer();
    const { driver, order } = await createLateCancellation(server);

    await expect(driver.transitionOrder(order.id, 'start')).rejects.toMatchObject(CONFLICT_ERROR);

    expect(await listConflictMails(server)).toEqual([]);
  });
});
