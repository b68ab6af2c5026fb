import { formatMoney, type Order } from '@mobility/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { StoreState } from '../../../api/app-thunk.ts';
import { selectIsOnline } from '../../../state/connection-slice.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Column } from '../../../ui/column.tsx';
import { DisplayAmount } from '../../../ui/display-amount.tsx';
import { SuccessMark } from '../../../ui/success-mark.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsShortScreen } from '../../../ui/use-is-short-screen.ts';
import { selectProvisionalFares } from '../outbox/driver-outbox-slice.ts';
import { selectIsOpenOnServer } from '../outbox/local-orders.ts';
import { FareSummary } from './fare-summary.tsx';
import { OutcomeScreen } from './outcome-screen.tsx';

function getPaymentCaption({
  cashToCollect,
  bonusUsed,
  deposit,
}: Order): 'paidWithBonus' | 'fullyPaid' | 'partlyPaid' | 'paysCash' {
  if (cashToCollect === 0) {
    return bonusUsed > 0 ? 'paidWithBonus' : 'fullyPaid';
  }
  return bonusUsed + deposit > 0 ? 'partlyPaid' : 'paysCash';
}

export function FareView({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const isProvisional = useSelector((state: StoreState) => selectIsOpenOnServer(state, order.id));
  const provisionalFare = useSelector(selectProvisionalFares)[order.id]?.fare;
  const isShortScreen = useIsShortScreen();
  const isQueued = isProvisional && !isOnline;
  const cash = formatMoney(order.cashToCollect ?? 0);
  const caption = isProvisional && isOnline ? 'confirming' : getPaymentCaption(order);
  return (
    <OutcomeScreen orderId={order.id}>
      {!(isShortScreen && isQueued) && <SuccessMark />}
      <Column align="center" gap="xs" paddingY="xs">
        <Column
          accessible
          role="status"
          aria-label={`${t('driver.fare.collect')}, ${cash}`}
          align="center"
        >
          <Text variant="section" color="textSecondary">
            {t('driver.fare.collect')}
          </Text>
          <DisplayAmount size="extraLarge" align="center">
            {cash}
          </DisplayAmount>
        </Column>
        <Text color="textSecondary" align="center">
          {t(`driver.fare.${caption}`)}
        </Text>
      </Column>
      {isQueued && (
        <Banner
          icon={CloudOff}
          title={t('driver.fare.provisional')}
          message={t('driver.fare.provisionalHint')}
        />
      )}
      {provisionalFare && provisionalFare.cashToCollect !== order.cashToCollect && (
        <Banner
          tone="warning"
          message={t('driver.fare.changed', { amount: formatMoney(provisionalFare.cashToCollect) })}
        />
      )}
      <FareSummary order={order} />
    </OutcomeScreen>
  );
}
