import { formatFareRange, MINUTE_MS, SCHEDULE_LEAD_MS, type ScheduledJob } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoutePreview } from '../../../common/map/route-preview.tsx';
import { formatOrderTitle, formatPayment } from '../../../common/orders/order-labels.ts';
import { ServiceDetails } from '../../../common/orders/service-details.tsx';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useLanguage } from '../../../i18n/use-language.ts';
import { Column } from '../../../ui/column.tsx';
import { DisplayAmount } from '../../../ui/display-amount.tsx';
import { ModalSheet } from '../../../ui/modal-sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsShortScreen } from '../../../ui/use-is-short-screen.ts';
import { OrderStops } from '../../driver/order-stops.tsx';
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
  const isShortScreen = useIsShortScreen();
  const tripLength = `${formatDuration(job.durationMin)} · ${formatDistance(job.distanceKm)}`;

  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title={formatDateTime(job.scheduledAt, now)}
      subtitle={`${formatOrderTitle(t, language, job)} · ${formatPayment(t, job.payment)}`}
      footer={<JobAction job={job} onDone={onClose} />}
    >
      <DisplayAmount size="medium">{formatFareRange(job)}</DisplayAmount>
      {!isShortScreen && <RoutePreview pickup={job.pickup} dropoff={job.dropoff} />}
      <Column>
        <OrderStops order={job} dropoffSubtitle={tripLength} />
        <ServiceDetails order={job} />
      </Column>
      <Text variant="bodySmall" color="textSecondary">
        {t('driverAccount.jobs.hint', { minutes: SCHEDULE_LEAD_MS / MINUTE_MS })}
      </Text>
    </ModalSheet>
  );
}
