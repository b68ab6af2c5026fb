import { type ForecastSlot, formatFareRange, type RideClass } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { AmountRow } from '../../../ui/amount-row.tsx';
import { Card } from '../../../ui/card.tsx';
import { Text } from '../../../ui/text.tsx';

interface FareComparisonProps {
  rideClass: RideClass;
  /** The duration of the booking screen's estimate, if that uses live traffic. */
  liveDurationMin: number | undefined;
  currentSlot: ForecastSlot;
  selectedSlot: ForecastSlot;
}

function formatSlotFare({ options }: ForecastSlot, rideClass: RideClass): string {
  const classOption = options.find((option) => option.rideClass === rideClass);
  return classOption ? formatFareRange(classOption) : '';
}

export function FareComparison({
  rideClass,
  liveDurationMin,
  currentSlot,
  selectedSlot,
}: FareComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const className = t(`common.rideClasses.${rideClass}`);
  const time = formatTime(selectedSlot.departureAt);
  return (
    <Card gap="xs">
      <AmountRow
        label={t('booking.traffic.fareNow', { rideClass: className })}
        value={formatSlotFare(currentSlot, rideClass)}
      />
      {selectedSlot === currentSlot ? (
        <AmountRow
          label={t(`common.congestion.${currentSlot.congestion}`)}
          value={formatDuration(currentSlot.durationMin)}
        />
      ) : (
        <AmountRow
          label={t('booking.traffic.fareAt', { rideClass: className, time })}
          value={formatSlotFare(selectedSlot, rideClass)}
          valueColor={
            selectedSlot.durationMin < currentSlot.durationMin ? 'success' : 'textPrimary'
          }
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('booking.traffic.typicalFares')}{' '}
        {liveDurationMin !== undefined &&
          t('booking.traffic.liveDuration', { duration: formatDuration(liveDurationMin) })}
      </Text>
    </Card>
  );
}
