import { createTransport, type NodemailerError } from 'nodemailer';
import { ProviderError, type ProviderFailure } from '../provider-error.ts';
import type { MailSender } from './mail-sender.ts';

interface SmtpSettings {
  /** An `smtp:` or `smtps:` URL with the credentials. */
  url: string;
  /** Whether an `smtp:` connection fails unless STARTTLS succeeds. */
  isTlsRequired: boolean;
  senderAddress: string;
  timeoutMs: number;
}

function classifyFailure({ code, responseCode }: NodemailerError): ProviderFailure {
  if (responseCode !== undefined) {
    return { reason: 'rejected', status: responseCode, code };
  }
  if (code === 'ETIMEDOUT') {
    return { reason: 'timeout' };
  }
  return { reason: code === 'EPROTOCOL' ? 'malformed_response' : 'network', code };
}

export function createSmtpMailSender(settings: SmtpSettings): MailSender {
  const transport = createTransport({
    url: settings.url,
    requireTLS: settings.isTlsRequired,
    dnsTimeout: settings.timeoutMs,
    connectionTimeout: settings.timeoutMs,
    greetingTimeout: settings.timeoutMs,
    socketTimeout: settings.timeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const sender = { name: 'Mobility', address: settings.senderAddress };

  return {
    async sendMail({ to, subject, text, html }) {
      try {
        await transport.sendMail({ from: sender, to, subject, text, html });
      } catch (error) {
        throw new ProviderError('smtp', classifyFailure(error as NodemailerError));
      }
    },
  };
}
