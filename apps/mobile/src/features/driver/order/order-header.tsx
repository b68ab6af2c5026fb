import { ACTIVE_STATES, type Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPayment } from '../../../common/orders/order-labels.ts';
import { Avatar } from '../../../ui/avatar.tsx';
import { Column } from '../../../ui/column.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SegmentedProgress } from '../../../ui/segmented-progress.tsx';
import { ContactButtons } from '../../chat/contact-buttons.tsx';

export function OrderHeader({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const customerName = order.customer?.name ?? t('driver.order.customer');
  const stepLabels = [
    t('driver.order.arrived'),
    t(`driver.steps.${order.service}.started`),
    t(`driver.steps.${order.service}.completed`),
  ];
  return (
    <Column gap="xs">
      <SegmentedProgress
        label={t('driver.order.progress')}
        segments={stepLabels.map((label) => ({ length: 1, label }))}
        value={ACTIVE_STATES.indexOf(order.state)}
      />
      <ListRow
        leading={<Avatar name={customerName} size={40} />}
        title={customerName}
        titleLineCount={1}
        subtitle={formatPayment(t, order.payment)}
        trailing={<ContactButtons order={order} />}
      />
    </Column>
  );
}
