import { formatFareRange, MINUTE_MS, SCHEDULE_LEAD_MS, type ScheduledJob } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoutePreview } from '../../../common/map/route-preview.tsx';
import { formatOrderTitle, formatPayment } from '../../../common/orders/order-labels.ts';
import { ServiceDetails } from '../../../common/orders/service-details.tsx';
import { formatAddress } from '../../../i18n/format-address.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useLanguage } from '../../../i18n/use-language.ts';
import { Column } from '../../../ui/column.tsx';
import { DisplayAmount } from '../../../ui/display-amount.tsx';
import { ModalSheet } from '../../../ui/modal-sheet.tsx';
import { RouteStops } from '../../../ui/route-stops.tsx';
import { Text } from '../../../ui/text.tsx';
import { JobAction } from './job-action.tsx';

interface JobSheetProps {
  job: ScheduledJob;
  now: Date;
  isOpen: boolean;
  onClose: () => void;
}

export function JobSheet({ job, now, isOpen, onClose }: JobSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance, formatDuration } = useFormatters();
  const language = useLanguage();
  const { pickup, dropoff } = job;
  const tripLength = `${formatDistance(job.distanceKm)} · ${formatDuration(job.durationMin)}`;

  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title={formatDateTime(job.scheduledAt, now)}
      subtitle={`${formatOrderTitle(t, language, job)} · ${formatPayment(t, job.payment)}`}
      footer={<JobAction job={job} onDone={onClose} />}
    >
      <DisplayAmount size="medium">{formatFareRange(job)}</DisplayAmount>
      <RoutePreview pickup={pickup} dropoff={dropoff} />
      <Column>
        <RouteStops
          pickup={{ title: formatAddress(t, pickup) }}
          dropoff={dropoff && { title: formatAddress(t, dropoff), subtitle: tripLength }}
        />
        <ServiceDetails order={job} />
      </Column>
      <Text variant="bodySmall" color="textSecondary">
        {t('driverAccount.jobs.hint', { minutes: SCHEDULE_LEAD_MS / MINUTE_MS })}
      </Text>
    </ModalSheet>
  );
}
