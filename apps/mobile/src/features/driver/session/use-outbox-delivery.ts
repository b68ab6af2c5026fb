import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAppDispatch } from '../../../api/app-thunk.ts';
import type { RequestError } from '../../../api/request-error.ts';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { selectIsOnline } from '../../../state/connection-slice.ts';
import { selectActiveDriverOrder } from '../../../state/orders-slice.ts';
import { useActionListener } from '../../../state/use-action-listener.ts';
import { selectQueuedSteps, stepRejected } from '../outbox/driver-outbox-slice.ts';
import { OutboxSender } from '../outbox/outbox-sender.ts';

const RETRY_INTERVAL_MS = 5000;

/** The order screen already displays the server's state after these rejections. */
const STATE_CONFLICT_CODES: RequestError['code'][] = [
  'invalid_order_state',
  'not_found',
  'order_cancelled',
];

/** Flushes the outbox after each step, on reconnection, and periodically while a step remains. */
export function useOutboxDelivery(): OutboxSender {
  const dispatch = useAppDispatch();
  const showWriteError = useWriteErrorToast();
  const [sender] = useState(() => new OutboxSender(dispatch));
  const steps = useSelector(selectQueuedSteps);
  const isOnline = useSelector(selectIsOnline);
  const activeOrderId = useSelector(selectActiveDriverOrder)?.id;

  useEffect(() => {
    void sender.flushOutbox();
    if (steps.length === 0) {
      return;
    }
    const timer = setInterval(() => void sender.flushOutbox(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [activeOrderId, isOnline, sender, steps]);

  useActionListener(stepRejected, ({ error }) => {
    if (!STATE_CONFLICT_CODES.includes(error.code)) {
      showWriteError(error);
    }
  });

  return sender;
}
