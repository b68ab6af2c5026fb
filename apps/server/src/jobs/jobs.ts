import { MINUTE_MS } from '@mobility/domain';
import {
  DISPATCH_POLL_INTERVAL_MS,
  dispatchDueOrders,
} from '../modules/dispatch/dispatch-due-orders.ts';
import { sendDueMail } from '../modules/notifications/mail-outbox.ts';
import { checkPushReceipts } from '../modules/notifications/push-delivery.ts';
import { deleteUnusedPhotos } from '../modules/photos/delete-unused-photos.ts';
import { recalculateTypicalSpeeds } from '../modules/routing/recalculate-typical-speeds.ts';
import { sendApproachNotifications } from '../modules/tracking/send-approach-notifications.ts';
import { deleteOrphanedPositions } from '../modules/users/delete-orphaned-positions.ts';
import { deleteExpiredRows } from './delete-expired-rows.ts';
import type { Job } from './job-runner.ts';

export const JOBS: Job[] = [
  { run: dispatchDueOrders, intervalMs: DISPATCH_POLL_INTERVAL_MS },
  { run: sendApproachNotifications, intervalMs: 3000 },
  { run: sendDueMail, intervalMs: 5000 },
  { run: checkPushReceipts, intervalMs: MINUTE_MS },
  { run: deleteExpiredRows, intervalMs: 5 * MINUTE_MS },
  { run: recalculateTypicalSpeeds, intervalMs: 30 * MINUTE_MS },
  { run: deleteOrphanedPositions, intervalMs: 5 * MINUTE_MS },
  { run: deleteUnusedPhotos, intervalMs: 30 * MINUTE_MS },
];
