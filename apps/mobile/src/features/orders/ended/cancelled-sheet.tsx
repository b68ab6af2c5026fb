import { formatMoney, type Order } from '@mobility/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/column.tsx';
import { Heading } from '../../../ui/heading.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { useBookAgain } from '../../booking/use-book-again.ts';
import { CancelFeeCard } from '../cancel-fee-card.tsx';
import type { OrderSheetProps } from '../order-sheet-props.ts';

export function CancelledSheet({ order, onHeightChange }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bookAgain = useBookAgain();
  return (
    <MapSheet
      isCollapsible={false}
      maxHeightFraction={0.8}
      onHeightChange={onHeightChange}
      header={
        <Heading
          title={t('orders.cancelled.title')}
          subtitle={t(`orders.cancelled.causes.${order.cancelCause ?? 'operator'}`)}
        />
      }
      footer={
        <>
          <Button label={t('common.actions.done')} onPress={() => navigation.popTo('Home')} />
          <Button
            label={t('orders.bookAgain')}
            variant="secondary"
            onPress={() => bookAgain(order)}
          />
        </>
      }
    >
      {order.cancelFee > 0 && !order.isVoided ? (
        <FeeSummary order={order} />
      ) : (
        <Banner tone="success" title={t('orders.notCharged')} />
      )}
    </MapSheet>
  );
}

function FeeSummary({ order: { cancelFee, bonusUsed } }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const unpaidAmount = cancelFee - bonusUsed;
  return (
    <Column gap="xs">
      <CancelFeeCard fee={cancelFee} />
      {bonusUsed > 0 && (
        <ListRow
          icon={Gift}
          iconTone="bonus"
          title={t('orders.cancelled.paidWithBonus')}
          value={formatMoney(bonusUsed)}
        />
      )}
      {unpaidAmount > 0 && (
        <ListRow
          icon={Banknote}
          title={t('orders.cancelled.unpaid')}
          subtitle={t('orders.cancelled.unpaidHint')}
          value={formatMoney(unpaidAmount)}
        />
      )}
    </Column>
  );
}
