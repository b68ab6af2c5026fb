import type { WaitingPeriod } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Countdown } from '../../../common/orders/countdown.tsx';
import { Card } from '../../../ui/card.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { useWaitingPhase } from './use-waiting-phase.ts';

/** Counts down the free waiting time and then the time until a no-show can be reported. */
export function WaitingCard({ waiting }: { waiting: WaitingPeriod | null }): ReactElement {
  const { t } = useTranslation();
  const { phase, endsAt } = useWaitingPhase(waiting);
  const isLate = phase === 'over' || phase === 'noShowAllowed';
  return (
    <Card isFloating tone={isLate ? 'warning' : 'plain'} paddingY="xs">
      <ListRow
        title={t(`driver.waiting.${phase}`)}
        subtitle={t(`driver.waiting.${phase}Hint`)}
        trailing={endsAt && <Countdown until={endsAt} color={isLate ? 'warning' : 'accent'} />}
      />
    </Card>
  );
}
