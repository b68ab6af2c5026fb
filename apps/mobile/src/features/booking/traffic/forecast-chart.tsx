import type { ForecastSlot } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CONGESTION_COLORS } from '../../../common/map/route-line.tsx';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { BarChart } from '../../../ui/bar-chart.tsx';

/** The tallest bar's share of the window height. */
const MAX_BAR_HEIGHT_FRACTION = 0.12;

interface ForecastChartProps {
  slots: ForecastSlot[];
  selectedSlot: ForecastSlot;
  onSelect: (slot: ForecastSlot) => void;
}

export function ForecastChart({ slots, selectedSlot, onSelect }: ForecastChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const { height: windowHeight } = useWindowDimensions();
  const bars = slots.map(({ departureAt, durationMin, congestion }) => {
    const label = formatTime(departureAt);
    return {
      value: durationMin,
      valueLabel: String(durationMin),
      label,
      color: CONGESTION_COLORS[congestion],
      'aria-label': `${label}, ${formatDuration(durationMin)}, ${t(`common.congestion.${congestion}`)}`,
    };
  });
  return (
    <BarChart
      bars={bars}
      maxBarHeight={windowHeight * MAX_BAR_HEIGHT_FRACTION}
      selectedIndex={slots.indexOf(selectedSlot)}
      onSelect={(index) => onSelect(slots[index] ?? selectedSlot)}
    />
  );
}
