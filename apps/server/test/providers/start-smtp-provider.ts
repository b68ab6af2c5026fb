import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export const SMTP_PASSWORD = 'secret-smtp-password';

interface ReceivedMail {
  recipients: string[];
  source: string;
}

/**
 * Starts a loopback SMTP server without TLS. With `rejectionCode` it rejects every recipient.
 * It stops when the test finishes.
 */
export async function startSmtpProvider({ rejectionCode }: { rejectionCode?: number } = {}) {
  const receivedMails: ReceivedMail[] = [];

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, callback) {
      callback(password === SMTP_PASSWORD ? null : new Error('Wrong password'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      const error = Object.assign(new Error(`Rejected ${address}`), {
        responseCode: rejectionCode,
      });
      callback(rejectionCode === undefined ? null : error);
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      void text(stream).then((source) => {
        receivedMails.push({ recipients, source });
        callback();
      });
    },
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());

  const { port } = server.server.address() as AddressInfo;
  return { url: `smtp://mobility:${SMTP_PASSWORD}@127.0.0.1:${port}`, receivedMails };
}
