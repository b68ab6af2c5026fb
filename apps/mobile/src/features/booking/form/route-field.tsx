import type { ReactElement } from 'react';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Card } from '../../../ui/card.tsx';
import { Column } from '../../../ui/column.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { RouteStops } from '../../../ui/route-stops.tsx';
import { Text } from '../../../ui/text.tsx';
import type { Booking } from '../use-booking.ts';
import type { TripStops } from './use-trip-stops.ts';

export function RouteField({
  booking,
  pickup,
  dropoff,
}: TripStops & { booking: Booking }): ReactElement {
  const { formatDistance } = useFormatters();
  const { estimate } = booking.liveEstimate;
  const distance = estimate && (
    <Text variant="caption" color="textSecondary">
      {formatDistance(estimate.distanceKm)}
    </Text>
  );
  return (
    <Column gap="sm">
      <Card paddingY="xs">
        <RouteStops pickup={pickup} dropoff={{ ...dropoff, trailing: distance }} />
      </Card>
      <FieldError message={booking.getFieldError('pickup') ?? booking.getFieldError('dropoff')} />
    </Column>
  );
}
