import { expect, it } from 'vitest';
import { expectProviderError } from '../../../test/providers/expect-provider-error.ts';
import { HTTP_FAILURE_CASES, LONG_TIMEOUT_MS } from '../../../test/providers/http-failure-cases.ts';
import {
  type ResponseSource,
  startHttpProvider,
} from '../../../test/providers/start-http-provider.ts';
import type { CodeMessage } from './code-sender.ts';
import { createCallProCodeSender } from './create-callpro-code-sender.ts';

const message: CodeMessage = { phone: '99112233', code: '482913', language: 'en' };
const queuedResponse = { body: { status: 'queued', message_id: 'message-1' } };

async function startSender(response: ResponseSource, timeoutMs = LONG_TIMEOUT_MS) {
  const { baseUrl, requests } = await startHttpProvider(response);
  const settings = { baseUrl, apiKey: 'callpro-key', senderNumber: '72000000', timeoutMs };
  return { sender: createCallProCodeSender(settings), requests };
}

it('posts the message with the key in a header', async () => {
  const { sender, requests } = await startSender(queuedResponse);

  await sender.sendCode(message);

  expect(requests).toMatchObject([
    {
      method: 'POST',
      path: '/v1/sms/send',
      headers: { 'x-api-key': 'callpro-key' },
      body: {
        from: '72000000',
        to: '99112233',
        text: 'Your Mobility code is 482913. Do not share it with anyone.',
      },
    },
  ]);
});

it('sends Mongolian text for language=mn', async () => {
  const { sender, requests } = await startSender(queuedResponse);

  await sender.sendCode({ ...message, language: 'mn' });

  expect(requests[0]?.body).toMatchObject({
    text: 'Mobility баталгаажуулах код: 482913. Хэнд ч бүү хэлээрэй.',
  });
});

it.each(['mn', 'en'] as const)(
  'fits the %s text in one segment of 70 characters',
  async (language) => {
    const { sender, requests } = await startSender(queuedResponse);

    await sender.sendCode({ ...message, language });

    expect(requests[0]?.body).toMatchObject({ text: expect.stringMatching(/^.{1,70}$/) });
  },
);

it('rejects status 200 without a message_id', async () => {
  const { sender } = await startSender({ body: { error: 'Blocked recipient 99112233' } });

  await expectProviderError(sender.sendCode(message), 'provider=callpro reason=malformed_response');
});

it('does not follow a redirect to another origin', async () => {
  const redirectTarget = await startHttpProvider(queuedResponse);
  const headers = { location: redirectTarget.baseUrl };
  const { sender } = await startSender({ status: 307, headers, body: '' });

  await expect(sender.sendCode(message)).rejects.toThrow('status=307');

  expect(redirectTarget.requests).toEqual([]);
});

it.each(HTTP_FAILURE_CASES)('rejects on $name', async ({ response, timeoutMs, expectedFields }) => {
  const { sender } = await startSender(response, timeoutMs);

  await expectProviderError(sender.sendCode(message), `provider=callpro ${expectedFields}`);
});
