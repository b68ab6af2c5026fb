import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type RatingRequest, ratingSchema } from '@mobility/domain';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../api/request-error.ts';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { useToast } from '../../../ui/toast.tsx';
import { useRateOrderMutation } from '../customer-endpoints.ts';

export interface RatingFormState {
  control: Control<RatingRequest, unknown, RatingRequest>;
  /** 0 before the first choice. */
  stars: number;
  setStars: (stars: number) => void;
  isSending: boolean;
  sendRating: () => void;
}

export function useRatingForm(orderId: string, onSent: () => void): RatingFormState {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showWriteError = useWriteErrorToast();
  const [rateOrder, { isLoading }] = useRateOrderMutation();
  const { control, handleSubmit } = useForm({
    resolver: arktypeResolver(ratingSchema),
    defaultValues: { stars: 0, comment: '' },
  });
  const { field: starsField } = useController({ control, name: 'stars' });

  const submitForm = handleSubmit(async (rating) => {
    const { error } = await rateOrder({ orderId, ...rating });
    if (error && toRequestError(error).code !== 'order_already_rated') {
      showWriteError(error);
      return;
    }
    showToast(t('orders.rating.thanks'), 'success');
    onSent();
  });

  return {
    control,
    stars: starsField.value,
    setStars: starsField.onChange,
    isSending: isLoading,
    sendRating: () => void submitForm(),
  };
}
