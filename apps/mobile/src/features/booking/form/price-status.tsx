import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../api/use-error-message.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Column } from '../../../ui/column.tsx';
import { Text } from '../../../ui/text.tsx';
import type { Booking } from '../use-booking.ts';
import { PriceSummary } from './price-summary.tsx';

/** The estimate's request fields whose errors the form components display themselves. */
const FIELDS_WITH_OWN_ERROR = ['pickup', 'dropoff', 'scheduledAt', 'details.endAt'];

export interface PriceStatusProps {
  booking: Booking;
  /** Replaces the price, and names the input that the estimate still needs. */
  hint?: string;
}

export function PriceStatus({ booking, hint }: PriceStatusProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { error, isFetching, refetch } = booking.liveEstimate;

  if (hint !== undefined || FIELDS_WITH_OWN_ERROR.includes(error?.field ?? '')) {
    const errorHint = error?.code === 'outside_service_area' ? 'serviceArea' : 'invalidField';
    return (
      <Column paddingY="xs">
        <Text variant="caption" color="textSecondary" align="center">
          {hint ?? t(`booking.hints.${errorHint}`)}
        </Text>
      </Column>
    );
  }
  if (error && !isFetching) {
    const retryAction = { label: t('common.actions.retry'), onPress: refetch };
    return <Banner tone="danger" message={getErrorMessage(error)} action={retryAction} />;
  }
  return <PriceSummary booking={booking} />;
}
