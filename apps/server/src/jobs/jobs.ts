import { MINUTE_MS } from '@mobility/domain';
import { dispatchDueOrders } from '../modules/dispatch/dispatch-due-orders.ts';
import { sendDueMail } from '../modules/notifications/mail-outbox.ts';
import { checkPushReceipts } from '../modules/notifications/push-delivery.ts';
import { deleteExpiredRows } from './delete-expired-rows.ts';
import type { Job } from './job-runner.ts';

export const JOBS: Job[] = [
  { run: dispatchDueOrders, intervalMs: 50 },
  { run: sendDueMail, intervalMs: 5000 },
  { run: checkPushReceipts, intervalMs: MINUTE_MS },
  { run: deleteExpiredRows, intervalMs: 5 * MINUTE_MS },
];
