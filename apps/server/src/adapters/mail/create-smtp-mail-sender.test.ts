import { expect, it } from 'vitest';
import { expectProviderError } from '../../../test/providers/expect-provider-error.ts';
import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from '../../../test/providers/http-failure-cases.ts';
import { SMTP_PASSWORD, startSmtpProvider } from '../../../test/providers/start-smtp-provider.ts';
import { startTcpServer } from '../../../test/providers/start-tcp-server.ts';
import { createSmtpMailSender } from './create-smtp-mail-sender.ts';

const mail = { to: 'bat@example.com', subject: 'Receipt', text: 'Total 7,500' };

function createSender(url: string, { isTlsRequired = false, timeoutMs = LONG_TIMEOUT_MS } = {}) {
  return createSmtpMailSender({ url, isTlsRequired, timeoutMs, senderAddress: 'app@example.com' });
}

it('delivers a mail from the sender address to the recipient', async () => {
  const { url, receivedMails } = await startSmtpProvider();

  await createSender(url).sendMail(mail);

  expect(receivedMails).toEqual([
    {
      recipients: ['bat@example.com'],
      source: expect.stringContaining('From: Mobility <app@example.com>'),
    },
  ]);
});

it('sends text and HTML as alternatives', async () => {
  const { url, receivedMails } = await startSmtpProvider();

  await createSender(url).sendMail({ ...mail, html: '<b>Total</b>' });

  expect(receivedMails[0]?.source).toMatch(/multipart\/alternative.*Total 7,500.*<b>Total<\/b>/s);
});

it('encodes a Mongolian subject as UTF-8', async () => {
  const { url, receivedMails } = await startSmtpProvider();

  await createSender(url).sendMail({ ...mail, subject: 'Баримт' });

  expect(receivedMails[0]?.source).toContain('Subject: =?UTF-8?B?0JHQsNGA0LjQvNGC?=');
});

it.each([421, 450, 550])('rejects on reply code %i', async (rejectionCode) => {
  const { url } = await startSmtpProvider({ rejectionCode });

  const result = createSender(url).sendMail(mail);

  await expectProviderError(
    result,
    `provider=smtp reason=rejected status=${rejectionCode} code=EENVELOPE`,
  );
});

it('rejects on a wrong password', async () => {
  const { url } = await startSmtpProvider();

  const result = createSender(url.replace(SMTP_PASSWORD, 'wrong')).sendMail(mail);

  await expectProviderError(result, 'provider=smtp reason=rejected status=535 code=EAUTH');
});

it('sends nothing to a server without STARTTLS when TLS is required', async () => {
  const { url, receivedMails } = await startSmtpProvider();

  const result = createSender(url, { isTlsRequired: true }).sendMail(mail);

  await expect(result).rejects.toThrow('code=ETLS');
  expect(receivedMails).toEqual([]);
});

it('rejects on a greeting that is not SMTP', async () => {
  const port = await startTcpServer((socket) => socket.write('+OK POP3 ready\r\n'));

  const result = createSender(`smtp://127.0.0.1:${port}`).sendMail(mail);

  await expectProviderError(result, 'provider=smtp reason=malformed_response code=EPROTOCOL');
});

it('rejects when the server closes the connection without a greeting', async () => {
  const port = await startTcpServer((socket) => socket.end());

  const result = createSender(`smtp://127.0.0.1:${port}`).sendMail(mail);

  await expectProviderError(result, 'provider=smtp reason=network code=ECONNECTION');
});

it('rejects on a greeting timeout', async () => {
  const port = await startTcpServer();
  const sender = createSender(`smtp://127.0.0.1:${port}`, { timeoutMs: SHORT_TIMEOUT_MS });

  await expectProviderError(sender.sendMail(mail), 'provider=smtp reason=timeout');
});
