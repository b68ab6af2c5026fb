import { type DailyEarnings, formatMoney, getCityDayStart } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { BarChart } from '../../../ui/bar-chart.tsx';

/** One letter does not tell the Mongolian Friday from Saturday. */
const COMPACT_LABEL_LENGTH = 2;

interface WeekChartProps {
  days: DailyEarnings[];
  /** `YYYY-MM-DD` */
  selectedDate: string;
  maxBarHeight: number;
  onSelect?: (day: DailyEarnings) => void;
  isCompact?: boolean;
}

export function WeekChart({
  days,
  selectedDate,
  maxBarHeight,
  onSelect,
  isCompact = false,
}: WeekChartProps): ReactElement {
  const { formatWeekday, formatShortWeekday } = useFormatters();
  const bars = days.map(({ date, amount }) => {
    const dayStart = getCityDayStart(date);
    const label = formatShortWeekday(dayStart);
    return {
      value: amount,
      label: isCompact ? label.slice(0, COMPACT_LABEL_LENGTH) : label,
      'aria-label': `${formatWeekday(dayStart)}, ${formatMoney(amount)}`,
    };
  });

  function selectBar(index: number): void {
    const day = days[index];
    if (day) {
      onSelect?.(day);
    }
  }

  return (
    <BarChart
      bars={bars}
      maxBarHeight={maxBarHeight}
      selectedIndex={days.findIndex(({ date }) => date === selectedDate)}
      onSelect={onSelect && selectBar}
    />
  );
}
