import type { UserNotification } from '@mobility/domain';
import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { expectProviderError } from '../../../test/providers/expect-provider-error.ts';
import { HTTP_FAILURE_CASES, LONG_TIMEOUT_MS } from '../../../test/providers/http-failure-cases.ts';
import {
  type ResponseSource,
  startHttpProvider,
} from '../../../test/providers/start-http-provider.ts';
import { createExpoNotificationSender } from './create-expo-notification-sender.ts';
import type { PushMessage } from './notification-sender.ts';

const token = 'ExponentPushToken[device]';
const acceptedTicket = { status: 'ok', id: 'ticket-1' };

async function startSender(response: ResponseSource, timeoutMs = LONG_TIMEOUT_MS) {
  const { baseUrl, requests } = await startHttpProvider(response);
  const reportedErrors: unknown[] = [];
  const sender = createExpoNotificationSender(
    { baseUrl, accessToken: 'expo-token', timeoutMs },
    { reportError: (error) => reportedErrors.push(error) },
  );
  return { sender, requests, reportedErrors };
}

function createMessage(kind: UserNotification['data']['kind'] = 'order'): PushMessage {
  return {
    token,
    notification: { title: 'Захиалга', body: 'Зайсан', data: { kind, orderId: 'order-1' } },
  };
}

function createRejection(error: string) {
  return { status: 'error', message: `Cannot deliver to ${token}`, details: { error } };
}

describe('sendNotifications', () => {
  it('posts the notification with the access token', async () => {
    const { sender, requests } = await startSender({ body: { data: [acceptedTicket] } });

    await sender.sendNotifications([createMessage()]);

    expect(requests).toMatchObject([
      {
        method: 'POST',
        path: '/--/api/v2/push/send',
        headers: { authorization: 'Bearer expo-token' },
        body: [{ to: token, title: 'Захиалга', body: 'Зайсан', data: { orderId: 'order-1' } }],
      },
    ]);
  });

  it.each([
    ['offer', 'offers'],
    ['order', 'orders'],
    ['account', 'orders'],
    ['message', 'messages'],
  ] as const)('sends kind=%s to channelId=%s', async (kind, expectedChannelId) => {
    const { sender, requests } = await startSender({ body: { data: [acceptedTicket] } });

    await sender.sendNotifications([createMessage(kind)]);

    expect(requests[0]?.body).toMatchObject([{ channelId: expectedChannelId }]);
  });

  it('sends an offer with sound, high priority and a ttl of 15 seconds', async () => {
    const { sender, requests } = await startSender({ body: { data: [acceptedTicket] } });

    await sender.sendNotifications([createMessage('offer')]);

    expect(requests[0]?.body).toMatchObject([{ sound: 'default', priority: 'high', ttl: 15 }]);
  });

  it('matches each ticket to the token at its index', async () => {
    const data = [createRejection('DeviceNotRegistered'), acceptedTicket];
    const { sender } = await startSender({ body: { data } });
    const uninstalledMessage = { ...createMessage(), token: 'ExponentPushToken[uninstalled]' };

    expect(await sender.sendNotifications([uninstalledMessage, createMessage()])).toEqual([
      { token: 'ExponentPushToken[uninstalled]', status: 'unregistered' },
      { token, status: 'accepted', ticketId: 'ticket-1' },
    ]);
  });

  it('reports a ticket that is rejected for another reason than DeviceNotRegistered', async () => {
    const data = [createRejection('InvalidCredentials')];
    const { sender, reportedErrors } = await startSender({ body: { data } });

    const results = await sender.sendNotifications([createMessage()]);

    expect(results).toEqual([{ token, status: 'failed' }]);
    expect(reportedErrors).toMatchObject([
      { message: 'Request failed: provider=expo-push reason=rejected code=InvalidCredentials' },
    ]);
  });

  it('marks a token of another format as unregistered without a request', async () => {
    const { sender, requests } = await startSender({ body: { data: [] } });

    const results = await sender.sendNotifications([{ ...createMessage(), token: 'other' }]);

    expect(results).toEqual([{ token: 'other', status: 'unregistered' }]);
    expect(requests).toEqual([]);
  });

  it('keeps the tickets of a chunk of 100 when the next chunk fails', async () => {
    const { sender } = await startSender(({ body }) =>
      Array.isArray(body) && body.length === 100
        ? { body: { data: body.map(() => acceptedTicket) } }
        : { status: 500, body: '' },
    );

    const results = await sender.sendNotifications(range(101).map(() => createMessage()));

    expect(countBy(results, ({ status }) => status)).toEqual({ accepted: 100, failed: 1 });
  });

  it.each([
    { name: 'no ticket', data: [] },
    { name: 'a ticket without an id', data: [{ status: 'ok' }] },
  ])('fails the message when the response has $name', async ({ data }) => {
    const { sender } = await startSender({ body: { data } });

    const results = await sender.sendNotifications([createMessage()]);

    expect(results).toEqual([{ token, status: 'failed' }]);
  });

  it.each(HTTP_FAILURE_CASES)('reports $name', async ({ response, timeoutMs, expectedFields }) => {
    const { sender, reportedErrors } = await startSender(response, timeoutMs);

    const results = await sender.sendNotifications([createMessage()]);

    expect(results).toEqual([{ token, status: 'failed' }]);
    expect(reportedErrors).toMatchObject([
      { message: `Request failed: provider=expo-push ${expectedFields}` },
    ]);
  });
});

describe('getReceipts', () => {
  it('posts the ticket ids', async () => {
    const { sender, requests } = await startSender({ body: { data: {} } });

    await sender.getReceipts(['ticket-1']);

    expect(requests).toMatchObject([
      { method: 'POST', path: '/--/api/v2/push/getReceipts', body: { ids: ['ticket-1'] } },
    ]);
  });

  it.each([
    { receipt: { status: 'ok' }, expectedStatus: 'delivered' },
    { receipt: createRejection('DeviceNotRegistered'), expectedStatus: 'unregistered' },
    { receipt: createRejection('MessageTooBig'), expectedStatus: 'failed' },
  ])('returns the status $expectedStatus', async ({ receipt, expectedStatus }) => {
    const { sender } = await startSender({ body: { data: { 'ticket-1': receipt } } });

    const receipts = await sender.getReceipts(['ticket-1']);

    expect(receipts).toEqual([{ ticketId: 'ticket-1', status: expectedStatus }]);
  });

  it('omits a ticket whose receipt is not ready', async () => {
    const { sender } = await startSender({ body: { data: {} } });

    expect(await sender.getReceipts(['ticket-1'])).toEqual([]);
  });

  it('splits 301 ticket ids into two requests', async () => {
    const { sender, requests } = await startSender({ body: { data: {} } });

    await sender.getReceipts(range(301).map(String));

    expect(requests).toHaveLength(2);
  });

  it.each(HTTP_FAILURE_CASES)(
    'rejects on $name',
    async ({ response, timeoutMs, expectedFields }) => {
      const { sender } = await startSender(response, timeoutMs);

      const result = sender.getReceipts(['ticket-1']);

      await expectProviderError(result, `provider=expo-push ${expectedFields}`);
    },
  );
});
