import { noop } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { createSecondInstance, createTestServer } from '../../../test/create-test-server.ts';
import { createPendingDriver } from '../../../test/index.ts';
import { ProviderError } from '../../adapters/provider-error.ts';

/** Queues one mail whose first attempt fails. */
async function createFailedMail() {
  const server = await createTestServer({ errorReporter: { reportError: noop } });
  const sendMail = vi
    .spyOn(server.mailSender, 'sendMail')
    .mockRejectedValueOnce(new Error('SMTP failure'));
  await createPendingDriver(server);
  await server.runJobs();
  return { server, sendMail };
}

describe('mail outbox', () => {
  it('sends a mail once with two instances', async () => {
    const server = await createTestServer();
    const secondInstance = await createSecondInstance(server);
    await createPendingDriver(server);

    await Promise.all([server.runJobs(), secondInstance.runJobs()]);
    await server.advanceTime({ hours: 1 });

    expect(server.mailSender.mails).toMatchObject([{ to: 'operator@example.com' }]);
  });

  it.each([
    { minutes: 9, expectedCount: 0 },
    { minutes: 10, expectedCount: 1 },
  ])(
    'has delivered $expectedCount mails $minutes minutes after a failure',
    async ({ minutes, expectedCount }) => {
      const { server } = await createFailedMail();

      await server.advanceTime({ minutes });

      expect(server.mailSender.mails).toHaveLength(expectedCount);
    },
  );

  it('ends a batch at its first timeout', async () => {
    const { server, sendMail } = await createFailedMail();
    sendMail.mockRejectedValue(new ProviderError('smtp', { reason: 'timeout' }));
    await createPendingDriver(server);
    await server.runJobs();
    sendMail.mockClear();

    await server.advanceTime({ minutes: 10 });

    expect(sendMail).toHaveBeenCalledOnce();
  });

  it('discards a mail after 288 failed attempts', async () => {
    const { server, sendMail } = await createFailedMail();
    await server.context.db.updateTable('mailOutbox').set({ attemptCount: 287 }).execute();
    sendMail.mockRejectedValueOnce(new Error('SMTP failure'));
    await server.advanceTime({ minutes: 10 });

    await server.advanceTime({ minutes: 10 });

    expect(server.mailSender.mails).toEqual([]);
  });
});
