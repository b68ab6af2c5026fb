import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../../adapters/adapters.ts';
import { useAppDispatch } from '../../../api/app-thunk.ts';
import { toRequestError } from '../../../api/request-error.ts';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { useTransitionOrderMutation } from '../../../common/orders/order-endpoints.ts';
import { selectIsOnline } from '../../../state/connection-slice.ts';
import { offerClosed } from '../../../state/offers-slice.ts';
import { Button } from '../../../ui/button.tsx';
import { Row } from '../../../ui/row.tsx';
import { useIsShortScreen } from '../../../ui/use-is-short-screen.ts';
import { removeSupersededOrders } from '../outbox/local-orders.ts';

/** Accept bypasses the outbox, because only the server can tell whether the offer is still open. */
export function OfferButtons({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useAdapters();
  const dispatch = useAppDispatch();
  const showWriteError = useWriteErrorToast();
  const isOnline = useSelector(selectIsOnline);
  const isShortScreen = useIsShortScreen();
  const [transitionOrder, { isLoading }] = useTransitionOrderMutation();

  function closeOffer(): void {
    dispatch(offerClosed({ orderId, reason: 'ended' }));
  }

  async function acceptOffer(): Promise<void> {
    try {
      await transitionOrder({ orderId, action: 'accept' }).unwrap();
      feedback.playHaptic('success');
      dispatch(removeSupersededOrders());
      closeOffer();
    } catch (error) {
      showWriteError(error);
      if (toRequestError(error).code === 'offer_unavailable') {
        closeOffer();
      }
    }
  }

  /** A decline that fails needs no message: the offer then expires on the server. */
  function declineOffer(): void {
    void transitionOrder({ orderId, action: 'decline' });
    closeOffer();
  }

  const acceptButton = (
    <Button
      label={isOnline ? t('driver.offer.accept') : t('driver.offer.noConnection')}
      size="extraLarge"
      flex={isShortScreen ? 1 : undefined}
      isLoading={isLoading}
      isDisabled={!isOnline}
      onPress={() => void acceptOffer()}
    />
  );
  const declineButton = (
    <Button
      label={t('driver.offer.decline')}
      variant="secondary"
      isDisabled={isLoading}
      onPress={declineOffer}
    />
  );

  return isShortScreen ? (
    <Row align="stretch">
      {declineButton}
      {acceptButton}
    </Row>
  ) : (
    <>
      {acceptButton}
      {declineButton}
    </>
  );
}
