import { formatMoney, type WaitingPeriod } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Countdown } from '../../../common/orders/countdown.tsx';
import { useHasPassed } from '../../../state/use-has-passed.ts';
import { Card } from '../../../ui/card.tsx';
import { ListRow } from '../../../ui/list-row.tsx';

export function WaitingCard({ waiting }: { waiting: WaitingPeriod }): ReactElement {
  const { t } = useTranslation();
  const phase = useHasPassed(waiting.freeUntil) ? 'ended' : 'free';
  return (
    <Card tone={phase === 'free' ? 'accent' : 'warning'} paddingY="xs">
      <ListRow
        title={t(`orders.waiting.${phase}.title`)}
        subtitle={
          waiting.fee > 0
            ? t(`orders.waiting.${phase}.feeHint`, { amount: formatMoney(waiting.fee) })
            : t('orders.waiting.noFeeHint')
        }
        trailing={phase === 'free' && <Countdown until={waiting.freeUntil} color="accent" />}
      />
    </Card>
  );
}
