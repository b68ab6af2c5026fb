import { randomUUID } from 'node:crypto';
import type { Mail, MailSender } from '../../src/adapters/mail/mail-sender.ts';
import type {
  NotificationSender,
  PushMessage,
  PushReceipt,
  PushResult,
} from '../../src/adapters/push/notification-sender.ts';
import type { CodeMessage, CodeSender } from '../../src/adapters/sms/code-sender.ts';

export class FakeCodeSender implements CodeSender {
  readonly messages: CodeMessage[] = [];

  sendCode(message: CodeMessage): Promise<void> {
    this.messages.push(message);
    return Promise.resolve();
  }

  findLatestCode(phone: string): string | undefined {
    return this.messages.findLast((message) => message.phone === phone)?.code;
  }
}

export class FakeMailSender implements MailSender {
  readonly mails: Mail[] = [];

  sendMail(mail: Mail): Promise<void> {
    this.mails.push(mail);
    return Promise.resolve();
  }
}

export class FakeNotificationSender implements NotificationSender {
  readonly messages: PushMessage[] = [];

  sendNotifications(messages: PushMessage[]): Promise<PushResult[]> {
    this.messages.push(...messages);
    return Promise.resolve(
      messages.map(({ token }) => ({ token, status: 'accepted', ticketId: randomUUID() })),
    );
  }

  getReceipts(ticketIds: string[]): Promise<PushReceipt[]> {
    return Promise.resolve(ticketIds.map((ticketId) => ({ ticketId, status: 'delivered' })));
  }
}
