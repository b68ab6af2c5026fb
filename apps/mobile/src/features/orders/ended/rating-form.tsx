import { arktypeResolver } from '@hookform/resolvers/arktype';
import { MAX_COMMENT_LENGTH, type Order, type RatingRequest, ratingSchema } from '@mobility/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../api/request-error.ts';
import { useWriteErrorToast } from '../../../api/use-error-message.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Avatar } from '../../../ui/avatar.tsx';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/column.tsx';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { Heading } from '../../../ui/heading.tsx';
import { Row } from '../../../ui/row.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { StarRating } from '../../../ui/star-rating.tsx';
import { useToast } from '../../../ui/toast.tsx';
import { useRateOrderMutation } from '../customer-endpoints.ts';
import { usePhotoSource } from '../use-photo-source.ts';
import { PaymentCard } from './payment-card.tsx';

export function RatingForm({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  const showWriteError = useWriteErrorToast();
  const { driver } = order;
  const portrait = usePhotoSource(driver?.portraitPhotoId);
  const [rateOrder, { isLoading }] = useRateOrderMutation();
  const { control, handleSubmit } = useForm({
    resolver: arktypeResolver(ratingSchema),
    defaultValues: { stars: 0, comment: '' },
  });
  const { field: starsField } = useController({ control, name: 'stars' });

  async function sendRating(rating: RatingRequest): Promise<void> {
    const { error } = await rateOrder({ orderId: order.id, ...rating });
    if (error && toRequestError(error).code !== 'order_already_rated') {
      showWriteError(error);
      return;
    }
    showToast(t('orders.rating.thanks'), 'success');
    navigation.popTo('Home');
  }

  return (
    <Screen
      gap="lg"
      headerContent={
        <Row justify="space-between">
          <Button
            label={t('orders.rating.receipt')}
            icon={ReceiptText}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          />
          <Button
            label={t('common.actions.skip')}
            variant="text"
            size="small"
            onPress={() => navigation.popTo('Home')}
          />
        </Row>
      }
      hasFooterDivider={false}
      footer={
        <Button
          label={t('orders.rating.send')}
          isDisabled={starsField.value === 0}
          isLoading={isLoading}
          onPress={() => void handleSubmit(sendRating)()}
        />
      }
    >
      <PaymentCard order={order} />
      <Column gap="md" paddingY="sm">
        {driver && (
          <Column align="center">
            <Avatar name={driver.name} source={portrait} size={72} />
          </Column>
        )}
        <Heading
          align="center"
          title={t(`orders.rating.titles.${order.service}`)}
          subtitle={driver ? `${driver.name} · ${driver.vehicle.plate}` : undefined}
        />
        <StarRating value={starsField.value} onChange={starsField.onChange} />
      </Column>
      <FormTextField
        control={control}
        name="comment"
        label={t('orders.rating.comment')}
        placeholder={t('orders.rating.comment')}
        isLabelHidden
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        errorMessage={t('errors.validation_failed')}
      />
    </Screen>
  );
}
