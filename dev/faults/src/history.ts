import type { Order, OrderAction } from '@mobility/domain';

export interface AcknowledgedWrite {
  userId: string;
  orderId: string;
  action: OrderAction | 'book';
  /** Null if the write removed the caller's access to the order. */
  response: Order | null;
}

/** What the clients were told, for comparison with the final state of the database. */
export class History {
  readonly writes: AcknowledgedWrite[] = [];
  readonly tripFixes: { orderId: string; recordedAt: Date }[] = [];
  /** Violations that a single response shows, such as status 500. */
  readonly violations: string[] = [];
  readonly eventCounts: Record<string, number> = {};

  countEvent(name: string, count = 1): void {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + count;
  }
}
