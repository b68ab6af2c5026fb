import {
  calculateBilledMs,
  type ErrorCode,
  findRentalPeriodError,
  HOUR_MS,
  MINUTE_MS,
} from '@mobility/domain';
import { addHours } from 'date-fns/addHours';
import { useState } from 'react';
import { useServerTime } from '../../../state/use-server-time.ts';
import type { Trip } from '../use-trip.ts';

const DEFAULT_HOURS = 24;

type Period = Record<'startAt' | 'endAt', Date | string>;

export interface RentalPeriod {
  now: Date;
  /** Null means now. */
  scheduledAt: string | null;
  startAt: Date;
  endAt: Date;
  /** Started hours, as they are billed. */
  billedHours: number;
  errorCode: ErrorCode | null;
  /** Moves the end with the start, unless the customer has picked an end time. */
  changeStart: (scheduledAt: string | null) => void;
  changeEnd: (endAt: Date) => void;
  changeDuration: (hours: number) => void;
}

function countBilledHours({ startAt, endAt }: Period): number {
  return Math.ceil(calculateBilledMs(new Date(startAt), new Date(endAt)) / HOUR_MS);
}

/** `previousPeriod` provides the initial duration. */
export function useRentalPeriod(
  { scheduledAt, setScheduledAt }: Trip,
  previousPeriod: Period | undefined,
): RentalPeriod {
  const now = useServerTime(MINUTE_MS);
  const startAt = new Date(scheduledAt ?? now);
  const initialHours = previousPeriod ? countBilledHours(previousPeriod) : DEFAULT_HOURS;
  const [endAt, setEndAt] = useState(addHours(startAt, initialHours));
  const [isEndFixed, setIsEndFixed] = useState(false);
  const billedHours = countBilledHours({ startAt, endAt });

  return {
    now,
    scheduledAt,
    startAt,
    endAt,
    billedHours,
    errorCode: findRentalPeriodError(startAt, endAt),
    changeStart(newScheduledAt) {
      setScheduledAt(newScheduledAt);
      if (!isEndFixed) {
        setEndAt(addHours(newScheduledAt ?? now, billedHours));
      }
    },
    changeEnd(newEndAt) {
      setEndAt(newEndAt);
      setIsEndFixed(true);
    },
    changeDuration(hours) {
      setEndAt(addHours(startAt, hours));
      setIsEndFixed(false);
    },
  };
}
