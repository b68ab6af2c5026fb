import type { SupportTopic } from '@mobility/domain';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface CommunicationTables {
  chatMessages: {
    orderId: string;
    id: string;
    sequence: GeneratedAlways<number>;
    senderId: string;
    driverId: string;
    text: string;
    isRead: Generated<boolean>;
    sentAt: Date;
  };
  shareLinks: { tokenHash: string; orderId: string };
  supportRequests: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    orderId: string | null;
    userId: string;
    topic: SupportTopic;
    message: string;
    createdAt: Date;
    closedAt: Date | null;
  };
}

export type ChatMessageRow = Selectable<CommunicationTables['chatMessages']>;
