import { getCityDate } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SectionTitle } from '../../ui/section-title.tsx';

interface DayHeadingProps {
  time: string;
  /** The time of the previous row, if there is one. */
  previousTime: string | undefined;
  now: Date;
}

/** Starts a section of a list. Renders nothing if the previous row is on the same day. */
export function DayHeading({ time, previousTime, now }: DayHeadingProps): ReactElement | null {
  const { formatDayHeading } = useFormatters();
  if (previousTime !== undefined && getCityDate(previousTime) === getCityDate(time)) {
    return null;
  }
  return <SectionTitle>{formatDayHeading(time, now)}</SectionTitle>;
}
