import {
  ESTIMATE_TTL_MS,
  MAX_SCHEDULE_AHEAD_MS,
  MINUTE_MS,
  SCHEDULE_LEAD_MS,
} from '@mobility/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { ReactElement } from 'react';
import { useServerTime } from '../../../state/use-server-time.ts';
import { DateTimeSheet } from '../../../ui/date-time-sheet.tsx';

/** The earliest offered time remains schedulable while the customer completes the form. */
const MIN_OFFERED_LEAD_MS = SCHEDULE_LEAD_MS + ESTIMATE_TTL_MS;

interface ScheduleSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Null means now. */
  value: string | null;
  onChange: (scheduledAt: string | null) => void;
}

export function ScheduleSheet({
  value,
  onChange,
  ...sheetProps
}: ScheduleSheetProps): ReactElement {
  const now = useServerTime(MINUTE_MS);
  return (
    <DateTimeSheet
      {...sheetProps}
      value={value ? new Date(value) : null}
      min={addMilliseconds(now, MIN_OFFERED_LEAD_MS)}
      max={addMilliseconds(now, MAX_SCHEDULE_AHEAD_MS)}
      now={now}
      onChange={(scheduledAt) => onChange(scheduledAt.toISOString())}
      onSelectNow={() => onChange(null)}
    />
  );
}
