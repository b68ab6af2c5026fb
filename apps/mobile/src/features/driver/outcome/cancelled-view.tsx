import { formatSignedMoney, type Order } from '@mobility/domain';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../../adapters/adapters.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Card } from '../../../ui/card.tsx';
import { Column } from '../../../ui/column.tsx';
import { Heading } from '../../../ui/heading.tsx';
import { IconBadge } from '../../../ui/icon-badge.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { OrderStops } from '../order-stops.tsx';
import { selectConflictOrderId } from '../outbox/driver-outbox-slice.ts';
import { OutcomeScreen } from './outcome-screen.tsx';

export function CancelledView({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useAdapters();
  const hasConflict = useSelector(selectConflictOrderId) === order.id;

  useEffect(() => feedback.playHaptic('warning'), [feedback]);

  return (
    <OutcomeScreen orderId={order.id}>
      <Column align="center">
        <IconBadge icon={UserRoundX} tone="danger" size={100} />
      </Column>
      <Heading
        title={t(`driver.cancelled.${order.cancelCause ?? 'operator'}`)}
        subtitle={t('driver.cancelled.message')}
        align="center"
      />
      {hasConflict && <Banner tone="warning" message={t('driver.cancelled.conflict')} />}
      {order.cancelFee > 0 && (
        <Card tone="success" paddingY="xs">
          <ListRow
            icon={Wallet}
            iconTone="successSolid"
            title={t('driver.cancelled.fee')}
            subtitle={t('driver.fare.addedToOwed')}
            value={formatSignedMoney(order.cancelFee)}
            valueColor="success"
          />
        </Card>
      )}
      <Card paddingY="xs">
        <OrderStops order={order} />
      </Card>
    </OutcomeScreen>
  );
}
