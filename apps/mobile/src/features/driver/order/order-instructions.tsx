import { formatMoney, type Order } from '@mobility/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner.tsx';
import { LocationBanner } from '../location-banner.tsx';
import { DestinationChangeBanner } from './destination-change-banner.tsx';
import { NoShowButton } from './no-show-button.tsx';
import { OrderDetailsCard } from './order-details-card.tsx';
import { useWaitingPhase } from './use-waiting-phase.ts';

/** What the driver needs for the next step, the most urgent first. */
export function OrderInstructions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { state, deposit, waiting } = order;
  const { phase } = useWaitingPhase(waiting);
  return (
    <>
      <DestinationChangeBanner dropoff={order.dropoff} />
      <LocationBanner message={t('driver.location.order')} />
      {waiting && phase === 'noShowAllowed' && (
        <NoShowButton orderId={order.id} fee={waiting.fee} />
      )}
      {state === 'arrived' && deposit > 0 && (
        <Banner
          tone="bonus"
          icon={Banknote}
          title={t('driver.order.collectDeposit', { amount: formatMoney(deposit) })}
          message={t('driver.order.collectDepositHint')}
        />
      )}
      <OrderDetailsCard order={order} />
    </>
  );
}
