import { MINUTE_MS, type Order } from '@mobility/domain';
import { pick } from 'es-toolkit';
import { useEffect } from 'react';
import { useAdapters } from '../../../adapters/adapters.ts';
import { toRequestError } from '../../../api/request-error.ts';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { type LiveEstimate, useLiveEstimate } from '../../booking/use-live-estimate.ts';
import { useOrderSubmission } from '../../booking/use-order-submission.ts';
import { createRetryRequest } from './retry-rules.ts';

interface OrderRetry {
  /** The current prices for the same trip. */
  liveEstimate: LiveEstimate;
  isBusy: boolean;
  /** Books the estimate, or requests it again if it failed to load. */
  retryOrder: () => void;
}

/** Books an expired order again, and switches the Order screen to the new order. */
export function useRetryOrder(order: Order): OrderRetry {
  const { feedback } = useAdapters();
  const navigation = useAppNavigation();
  const showWriteError = useWriteErrorToast();
  const now = useServerTime(MINUTE_MS);
  // The sheet displays a changed price in a banner.
  const liveEstimate = useLiveEstimate(createRetryRequest(order, now), {
    hasPriceChangeToast: false,
  });
  const { submitOrder, isSubmitting, orderId: newOrderId } = useOrderSubmission();

  useEffect(() => {
    if (newOrderId) {
      feedback.playHaptic('success');
      navigation.setParams({ orderId: newOrderId });
    }
  }, [feedback, navigation, newOrderId]);

  function retryOrder(): void {
    const { estimate, refetch } = liveEstimate;
    if (!estimate) {
      refetch();
      return;
    }
    const choices = pick(order, ['rideClass', 'payment', 'note', 'details']);
    submitOrder(order.service, { estimateId: estimate.id, ...choices }).catch((error: unknown) => {
      showWriteError(error);
      if (toRequestError(error).field === 'estimateId') {
        refetch();
      }
    });
  }

  return { liveEstimate, isBusy: liveEstimate.isFetching || isSubmitting, retryOrder };
}
