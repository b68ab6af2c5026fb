import type { Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOrderIllustration } from '../../../common/orders/order-illustrations.ts';
import { formatAddress } from '../../../i18n/format-address.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Card } from '../../../ui/card.tsx';
import { Illustration } from '../../../ui/illustration.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { getCurrentStop } from '../order/order-steps.ts';

export function CurrentOrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t('driver.home.currentOrder');
  return (
    <Card
      tone="accent"
      paddingY="xs"
      aria-label={title}
      onPress={() => navigation.navigate('DriverOrder', { orderId: order.id })}
    >
      <ListRow
        leading={<Illustration name={getOrderIllustration(order)} width={56} />}
        title={title}
        subtitle={formatAddress(t, getCurrentStop(order).address)}
        subtitleLineCount={1}
        hasChevron
      />
    </Card>
  );
}
