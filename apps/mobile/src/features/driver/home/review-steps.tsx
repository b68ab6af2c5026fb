import { type Driver, MINUTE_MS } from '@mobility/domain';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { Column } from '../../../ui/column.tsx';
import { ListRow } from '../../../ui/list-row.tsx';

export function ReviewSteps({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useServerTime(MINUTE_MS);

  return (
    <Column>
      <ListRow
        icon={Check}
        iconTone="successSolid"
        title={t('driverAccount.status.steps.sent')}
        subtitle={formatDateTime(driver.submittedAt, now)}
      />
      <ListRow
        icon={Clock}
        iconTone="bonusSolid"
        title={t('driverAccount.status.steps.review')}
        subtitle={t('driverAccount.status.steps.reviewHint', { plate: driver.vehicle.plate })}
      />
      <ListRow
        icon={CarTaxiFront}
        iconTone="muted"
        title={t('driverAccount.status.steps.drive')}
        titleColor="textSecondary"
      />
    </Column>
  );
}
