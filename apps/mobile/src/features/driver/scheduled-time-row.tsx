import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../common/orders/detail-row.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';

export function ScheduledTimeRow({ scheduledAt }: { scheduledAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <DetailRow
      icon={Clock}
      title={formatTime(scheduledAt)}
      subtitle={t('driver.offer.scheduledTime')}
    />
  );
}
