import type {
  BookingDetails,
  EstimateOption,
  EstimateRequest,
  Order,
  PaymentMethod,
  RideClass,
} from '@mobility/domain';
import { useState } from 'react';
import type { ErrorOption } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { type RequestError, toRequestError } from '../../api/request-error.ts';
import { useErrorMessage } from '../../api/use-error-message.ts';
import { useWriteErrorToast } from '../../api/use-write-error-toast.ts';
import { type DiscardPrompt, useDiscardPrompt } from '../../navigation/use-discard-prompt.ts';
import { selectIsOnline } from '../../state/connection-slice.ts';
import { selectUser } from '../../state/session-slice.ts';
import { type LiveEstimate, useLiveEstimate } from './use-live-estimate.ts';
import { useOpenBookedOrder } from './use-open-booked-order.ts';
import { useOrderSubmission } from './use-order-submission.ts';

interface BookingInputs {
  /** Null while a priced input is missing or invalid. */
  request: EstimateRequest | null;
  rideClass?: RideClass;
  /** Provides the initial payment method and note. */
  previousOrder?: Order;
  /** Whether the service's own fields hold text that leaving the screen would lose. */
  hasTypedText?: boolean;
}

export interface Booking {
  liveEstimate: LiveEstimate;
  /** The displayed price, which `submitBooking` books. */
  option: EstimateOption | undefined;
  payment: PaymentMethod;
  setPayment: (payment: PaymentMethod) => void;
  note: string;
  setNote: (note: string) => void;
  canSubmit: boolean;
  isSubmitting: boolean;
  /** Calls the form's `setError` if the server rejects one of `details`. Other errors show a toast. */
  submitBooking: <Details extends BookingDetails>(
    details?: Details,
    setError?: (name: keyof Details, error: ErrorOption, options: { shouldFocus: boolean }) => void,
  ) => void;
  /** Returns the server's error for a request field, such as `pickup`, in the user's words. */
  getFieldError: (field: string) => string | undefined;
  discardPrompt: DiscardPrompt;
}

function findRejectedDetail<Details extends BookingDetails>(
  error: RequestError,
  details: Details | undefined,
): keyof Details | undefined {
  const rejectedName = Object.keys(details ?? {}).find((name) => error.field === `details.${name}`);
  return rejectedName as keyof Details | undefined;
}

/** The state that every booking screen shares, from the estimate to the created order. */
export function useBooking({
  request,
  rideClass,
  previousOrder,
  hasTypedText = false,
}: BookingInputs): Booking {
  const getErrorMessage = useErrorMessage();
  const showWriteError = useWriteErrorToast();
  const isOnline = useSelector(selectIsOnline);
  const defaultPayment = useSelector(selectUser)?.defaultPayment ?? 'cash';
  const [payment, setPayment] = useState(previousOrder?.payment ?? defaultPayment);
  const [initialNote] = useState(previousOrder?.note ?? '');
  const [note, setNote] = useState(initialNote);
  const [rejection, setRejection] = useState<{ estimateId: string; error: RequestError }>();

  const liveEstimate = useLiveEstimate(request);
  const { estimate, isExpired, isFetching } = liveEstimate;
  const options = estimate?.options ?? [];
  const option = options.find((candidate) => candidate.rideClass === rideClass) ?? options[0];

  const { submitOrder, isSubmitting, orderId } = useOrderSubmission();
  const discardPrompt = useDiscardPrompt(!orderId && (hasTypedText || note !== initialNote));
  useOpenBookedOrder(orderId);

  const submitBooking: Booking['submitBooking'] = (details, setError) => {
    if (!request || !estimate || !option) {
      return;
    }
    setRejection(undefined);
    const order = { estimateId: estimate.id, rideClass: option.rideClass, payment, note, details };
    submitOrder(request.service, order).catch((cause: unknown) => {
      const error = toRequestError(cause);
      const rejectedDetail = findRejectedDetail(error, details);
      setRejection({ estimateId: estimate.id, error });
      if (rejectedDetail && setError) {
        setError(rejectedDetail, { type: 'server' }, { shouldFocus: true });
        return;
      }
      showWriteError(error);
      if (error.field === 'estimateId') {
        liveEstimate.refetch();
      }
    });
  };

  function getFieldError(field: string): string | undefined {
    // A corrected point or time has a new estimate, to which the rejection does not apply.
    const submitError = rejection?.estimateId === estimate?.id ? rejection?.error : undefined;
    const fieldError = [liveEstimate.error, submitError].find((error) => error?.field === field);
    return fieldError && getErrorMessage(fieldError);
  }

  return {
    liveEstimate,
    option,
    payment,
    setPayment,
    note,
    setNote,
    canSubmit: option !== undefined && isOnline && !isExpired && !isFetching,
    isSubmitting,
    submitBooking,
    getFieldError,
    discardPrompt,
  };
}
