import type { Order, OrderRole } from '@mobility/domain';
import type { TFunction } from 'i18next';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner.tsx';

function formatCause(t: TFunction, { cancelCause }: Order, role: OrderRole): string {
  if (!cancelCause) {
    return t('orders.noDriver.message');
  }
  return role === 'customer'
    ? t(`orders.cancelled.causes.${cancelCause}`)
    : t(`history.detail.driverCancelCauses.${cancelCause}`);
}

/** Explains a voided, cancelled or expired order. Renders nothing for any other. */
export function OutcomeBanner({
  order,
  role,
}: {
  order: Order;
  role: OrderRole;
}): ReactElement | null {
  const { t } = useTranslation();
  if (order.isVoided) {
    return (
      <Banner
        tone="warning"
        title={t('history.detail.voidedTitle')}
        message={t(`history.detail.voidedMessage.${role}`)}
      />
    );
  }
  if (order.state !== 'cancelled' && order.state !== 'expired') {
    return null;
  }

  const hasFee = order.cancelFee > 0;
  const state = t(`common.orderStates.${order.state}`);
  const cause = formatCause(t, order, role);
  return (
    <Banner
      tone={hasFee ? 'warning' : 'info'}
      icon={CircleX}
      title={hasFee ? `${state} · ${t('history.withFee')}` : state}
      message={hasFee ? cause : `${cause} ${t('history.detail.noFee')}`}
    />
  );
}
