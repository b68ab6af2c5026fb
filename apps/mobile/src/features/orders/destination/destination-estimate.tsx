import { type Estimate, formatFareRange, type Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Card } from '../../../ui/card.tsx';
import { DisplayAmount } from '../../../ui/display-amount.tsx';
import { SkeletonGroup } from '../../../ui/skeleton-group.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';

interface DestinationEstimateProps {
  order: Order;
  /** Undefined while it loads. */
  estimate: Estimate | undefined;
}

export function DestinationEstimate({ order, estimate }: DestinationEstimateProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const option = estimate?.options[0];
  if (!option) {
    return (
      <Card>
        <SkeletonGroup align="center" gap="sm">
          <Skeleton width="60%" height={16} />
          <Skeleton width="75%" height={34} />
          <Skeleton width="40%" height={12} />
          <Skeleton width="50%" height={12} />
        </SkeletonGroup>
      </Card>
    );
  }
  return (
    <Card align="center">
      <Text color="textSecondary" align="center">
        {t(
          estimate.isApproximate
            ? 'orders.destination.approximateEstimate'
            : 'orders.destination.estimate',
        )}
      </Text>
      <DisplayAmount size="medium">{formatFareRange(option)}</DisplayAmount>
      <Text variant="captionStrong">
        {formatDistance(estimate.distanceKm)} · {formatDuration(estimate.durationMin)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('orders.previousPrice', { price: formatFareRange(order) })}
      </Text>
    </Card>
  );
}
