import { type ForecastSlot, formatFareRange, type RideClass } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { AmountRow } from '../../../ui/amount-row.tsx';
import { Card } from '../../../ui/card.tsx';
import { Text } from '../../../ui/text.tsx';

interface FareComparisonProps {
  rideClass: RideClass;
  currentSlot: ForecastSlot;
  selectedSlot: ForecastSlot;
}

function formatSlotFare({ options }: ForecastSlot, rideClass: RideClass): string {
  const classOption = options.find((option) => option.rideClass === rideClass);
  return classOption ? formatFareRange(classOption) : '';
}

/** Labels each fare as typical, because the booking screen's estimate uses live traffic. */
export function FareComparison({
  rideClass,
  currentSlot,
  selectedSlot,
}: FareComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const className = t(`common.rideClasses.${rideClass}`);
  return (
    <Card gap="xs">
      <AmountRow
        label={t('booking.traffic.typicalFare', { time: formatTime(currentSlot.departureAt) })}
        value={formatSlotFare(currentSlot, rideClass)}
      />
      {selectedSlot === currentSlot ? (
        <AmountRow
          label={t(`common.congestion.${currentSlot.congestion}`)}
          value={formatDuration(currentSlot.durationMin)}
        />
      ) : (
        <AmountRow
          label={t('booking.traffic.typicalFare', { time: formatTime(selectedSlot.departureAt) })}
          value={formatSlotFare(selectedSlot, rideClass)}
          valueColor={
            selectedSlot.durationMin < currentSlot.durationMin ? 'success' : 'textPrimary'
          }
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('booking.traffic.fareNote', { rideClass: className })}
      </Text>
    </Card>
  );
}
