import { formatMoney, formatSignedMoney, type Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { AmountRow } from '../../../ui/amount-row.tsx';
import { Card } from '../../../ui/card.tsx';
import { Divider } from '../../../ui/divider.tsx';

/** Displays the change of the driver's ledger, or of the earnings if the ledger is unchanged. */
function OutcomeRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const ledgerAmount = order.bonusUsed - order.outstandingFeeAmount;
  if (ledgerAmount < 0) {
    return (
      <AmountRow label={t('driver.fare.deductedFromOwed')} value={formatMoney(ledgerAmount)} />
    );
  }
  const { label, amount } =
    ledgerAmount > 0
      ? { label: t('driver.fare.addedToOwed'), amount: ledgerAmount }
      : { label: t('driver.fare.addedToEarnings'), amount: order.finalFare ?? 0 };
  return <AmountRow label={label} value={formatSignedMoney(amount)} valueColor="success" />;
}

/** The rows above the divider sum to the cash to collect. */
export function FareSummary({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const fareLabel = order.dropoff
    ? t('driver.fare.meteredFare', {
        distance: formatDistance(order.distanceKm),
        duration: formatDuration(order.durationMin),
      })
    : t('driver.fare.fare');
  const adjustments = [
    { label: t('driver.fare.deposit'), amount: -order.deposit },
    { label: t('driver.fare.bonus'), amount: -order.bonusUsed },
    { label: t('driver.fare.outstandingFee'), amount: order.outstandingFeeAmount },
  ].filter(({ amount }) => amount !== 0);
  return (
    <Card>
      <AmountRow label={fareLabel} value={formatMoney(order.finalFare ?? 0)} />
      {adjustments.map(({ label, amount }) => (
        <AmountRow key={label} label={label} value={formatSignedMoney(amount)} />
      ))}
      <Divider marginY="sm" />
      <OutcomeRow order={order} />
    </Card>
  );
}
