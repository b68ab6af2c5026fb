import type { Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Countdown } from '../../../common/orders/countdown.tsx';
import { useHasPassed } from '../../../state/use-has-passed.ts';
import { Card } from '../../../ui/card.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { NoShowButton } from './no-show-button.tsx';

/** Counts down the free waiting time and then the time until a no-show can be reported. */
export function WaitingCard({ order: { id, waiting } }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const isFreeWaitingOver = useHasPassed(waiting?.freeUntil);
  const canReportNoShow = useHasPassed(waiting?.noShowAllowedAt);

  // The server sets the deadlines when the Arrived step is delivered.
  if (!waiting) {
    return (
      <Card paddingY="xs">
        <ListRow
          title={t('driver.waiting.notifying')}
          subtitle={t('driver.waiting.notifyingHint')}
        />
      </Card>
    );
  }
  if (canReportNoShow) {
    return <NoShowButton orderId={id} fee={waiting.fee} />;
  }
  const phase = isFreeWaitingOver ? 'over' : 'free';
  return (
    <Card tone={isFreeWaitingOver ? 'warning' : 'neutral'} paddingY="xs">
      <ListRow
        title={t(`driver.waiting.${phase}`)}
        subtitle={t(`driver.waiting.${phase}Hint`)}
        trailing={
          <Countdown
            until={isFreeWaitingOver ? waiting.noShowAllowedAt : waiting.freeUntil}
            variant="heading"
          />
        }
      />
    </Card>
  );
}
