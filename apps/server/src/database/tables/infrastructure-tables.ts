import type { Generated, GeneratedAlways } from 'kysely';
import type { Mail } from '../../adapters/mail/mail-sender.ts';

export interface InfrastructureTables {
  idempotencyKeys: {
    callerId: string;
    key: string;
    requestHash: string;
    response: object | null;
    expiresAt: Date;
  };
  rateLimits: { name: string; subject: string; requestCount: number; expiresAt: Date };
  pushTickets: { id: string; token: string; sentAt: Date };
  mailOutbox: {
    id: Generated<string>;
    userId: string;
    recipient: string | null;
    content: Omit<Mail, 'to'>;
    attemptCount: Generated<number>;
    nextAttemptAt: Date;
  };
  auditEntries: {
    sequence: GeneratedAlways<number>;
    action: string;
    subjectId: string | null;
    details: object;
    createdAt: Date;
  };
}
