import { type DailyEarnings, formatMoney, getCityDayStart } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { BarChart } from '../../../ui/bar-chart.tsx';

const MAX_BAR_HEIGHT = 132;
const COMPACT_MAX_BAR_HEIGHT = 52;
/** One letter does not tell the Mongolian Friday from Saturday. */
const COMPACT_LABEL_LENGTH = 2;

interface WeekChartProps {
  days: DailyEarnings[];
  /** `YYYY-MM-DD` */
  selectedDate: string;
  onSelect?: (day: DailyEarnings) => void;
  isCompact?: boolean;
}

export function WeekChart({
  days,
  selectedDate,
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
      maxBarHeight={isCompact ? COMPACT_MAX_BAR_HEIGHT : MAX_BAR_HEIGHT}
      selectedIndex={days.findIndex(({ date }) => date === selectedDate)}
      onSelect={onSelect && selectBar}
    />
  );
}
