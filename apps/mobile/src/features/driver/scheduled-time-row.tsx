import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ListRow } from '../../ui/list-row.tsx';

export function ScheduledTimeRow({ scheduledAt }: { scheduledAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <ListRow
      icon={Clock}
      iconTone="accent"
      title={t('driver.offer.scheduledFor', { time: formatTime(scheduledAt) })}
    />
  );
}
