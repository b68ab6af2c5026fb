import type { ForecastSlot, RideClass, TrafficForecast } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Button } from '../../../ui/button.tsx';
import { Heading } from '../../../ui/heading.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { Row } from '../../../ui/row.tsx';
import { FareComparison } from './fare-comparison.tsx';
import { ForecastChart } from './forecast-chart.tsx';
import { formatForecastTitle } from './format-forecast-title.ts';

interface ForecastSheetProps {
  forecast: TrafficForecast;
  rideClass: RideClass;
  selectedSlot: ForecastSlot;
  onSelect: (slot: ForecastSlot) => void;
  /** Null means now. */
  onConfirm: (scheduledAt: string | null) => void;
  onHeightChange: (height: number) => void;
}

export function ForecastSheet({
  forecast,
  rideClass,
  selectedSlot,
  onSelect,
  onConfirm,
  onHeightChange,
}: ForecastSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatters();
  const [currentSlot = selectedSlot] = forecast.slots;
  const { departureAt, isSchedulable } = selectedSlot;
  const scheduleLabel = isSchedulable
    ? t('booking.traffic.schedule', { time: formatTime(departureAt) })
    : t('booking.traffic.tooSoon');
  const goNowAction = { label: t('booking.traffic.goNow'), onPress: () => onConfirm(null) };

  return (
    <MapSheet
      onHeightChange={onHeightChange}
      header={
        <Heading
          title={formatForecastTitle(t, forecast, selectedSlot)}
          subtitle={t('booking.traffic.subtitle', { weekday: formatWeekday(departureAt) })}
        />
      }
      footer={
        selectedSlot === currentSlot ? (
          <Button {...goNowAction} />
        ) : (
          <Row align="stretch">
            <Button {...goNowAction} variant="secondary" flex={1} />
            <Button
              label={scheduleLabel}
              isDisabled={!isSchedulable}
              flex={2}
              onPress={() => onConfirm(departureAt)}
            />
          </Row>
        )
      }
    >
      <ForecastChart slots={forecast.slots} selectedSlot={selectedSlot} onSelect={onSelect} />
      <FareComparison rideClass={rideClass} currentSlot={currentSlot} selectedSlot={selectedSlot} />
    </MapSheet>
  );
}
