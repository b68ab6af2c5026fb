import type { Order, OrderDriver } from '@mobility/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoSource } from '../../../api/use-photo-source.ts';
import { DiscardSheet } from '../../../navigation/discard-sheet.tsx';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Avatar } from '../../../ui/avatar.tsx';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/column.tsx';
import { Heading } from '../../../ui/heading.tsx';
import { Row } from '../../../ui/row.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { StarRating } from '../../../ui/star-rating.tsx';
import { SuccessMark } from '../../../ui/success-mark.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsShortScreen } from '../../../ui/use-is-short-screen.ts';
import { PaymentCard } from './payment-card.tsx';
import { RatingCommentField } from './rating-comment-field.tsx';
import { useRatingForm } from './use-rating-form.ts';

export function RatingForm({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isShortScreen = useIsShortScreen();
  const openHome = (): void => navigation.popTo('Home');
  const { control, stars, setStars, isSending, sendRating, discardPrompt } = useRatingForm(
    order,
    openHome,
  );
  // The customer can also rate the order on its receipt, and then return here.
  const isRated = order.rating !== null;

  return (
    <Screen
      gap={isShortScreen ? 'lg' : 'xl'}
      headerContent={
        <Row justify="space-between">
          <Button
            label={t('orders.rating.receipt')}
            icon={ReceiptText}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          />
          {!isRated && (
            <Button
              label={t('common.actions.skip')}
              variant="text"
              size="small"
              onPress={openHome}
            />
          )}
        </Row>
      }
      footer={
        isRated ? (
          <Button label={t('common.actions.done')} onPress={openHome} />
        ) : (
          <Button
            label={t('orders.rating.send')}
            isDisabled={stars === 0}
            isLoading={isSending}
            onPress={sendRating}
          />
        )
      }
    >
      <PaymentCard order={order} />
      {isRated ? (
        <Column flex={1} justify="center" gap="lg">
          <SuccessMark />
          <Heading align="center" title={t('orders.rating.thanks')} />
        </Column>
      ) : (
        <>
          <Column gap="md">
            {order.driver && <DriverPortrait driver={order.driver} />}
            <RatingQuestion order={order} />
            <StarRating value={stars} onChange={setStars} />
          </Column>
          <RatingCommentField control={control} />
        </>
      )}
      <DiscardSheet {...discardPrompt} title={t('orders.rating.discardTitle')} />
    </Screen>
  );
}

function DriverPortrait({ driver }: { driver: OrderDriver }): ReactElement {
  const portrait = usePhotoSource(driver.portraitPhotoId);
  const isShortScreen = useIsShortScreen();
  return (
    <Column align="center">
      <Avatar name={driver.name} source={portrait} size={isShortScreen ? 48 : 88} />
    </Column>
  );
}

function RatingQuestion({ order: { driver, service } }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Heading align="center" title={t(`orders.rating.titles.${service}`)} />
      {driver && (
        <Text color="textSecondary" align="center" numberOfLines={1}>
          {driver.vehicle.plate} · {driver.name}
        </Text>
      )}
    </Column>
  );
}
