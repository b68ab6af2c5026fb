import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type Order, type RatingRequest, ratingSchema } from '@mobility/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../api/request-error.ts';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { type DiscardPrompt, useDiscardPrompt } from '../../../navigation/use-discard-prompt.ts';
import { useToast } from '../../../ui/toast.tsx';
import { useRateOrderMutation } from '../customer-endpoints.ts';

export interface RatingFormState {
  control: Control<RatingRequest, unknown, RatingRequest>;
  /** 0 before the first choice. */
  stars: number;
  setStars: (stars: number) => void;
  isSending: boolean;
  sendRating: () => void;
  discardPrompt: DiscardPrompt;
}

export function useRatingForm(order: Order, onSent: () => void): RatingFormState {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showWriteError = useWriteErrorToast();
  const [rateOrder, { isLoading }] = useRateOrderMutation();
  const { control, handleSubmit } = useForm({
    resolver: arktypeResolver(ratingSchema),
    defaultValues: { stars: 0, comment: '' },
  });
  const { field: starsField } = useController({ control, name: 'stars' });
  const [isSent, setIsSent] = useState(false);
  const hasComment = Boolean(useWatch({ control, name: 'comment' })?.trim());
  const discardPrompt = useDiscardPrompt(hasComment && !isSent && order.rating === null);

  // An effect runs after the render that disables the discard prompt, which would block `onSent`.
  const handleSent = useEffectEvent(onSent);
  useEffect(() => {
    if (isSent) {
      handleSent();
    }
  }, [isSent]);

  const submitForm = handleSubmit(async (rating) => {
    const { error } = await rateOrder({ orderId: order.id, ...rating });
    if (error && toRequestError(error).code !== 'order_already_rated') {
      showWriteError(error);
      return;
    }
    showToast(t('orders.rating.thanks'), 'success');
    setIsSent(true);
  });

  return {
    control,
    stars: starsField.value,
    setStars: starsField.onChange,
    isSending: isLoading,
    sendRating: () => void submitForm(),
    discardPrompt,
  };
}
