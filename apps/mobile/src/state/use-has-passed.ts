import { millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs } from './clock-slice.ts';

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, millisecondsInSecond);
  return () => clearInterval(timer);
}

/** Returns whether server time has reached `deadline`, and re-renders only when that changes. */
export function useHasPassed(deadline: string | Date | undefined): boolean {
  const offsetMs = useSelector(selectClockOffsetMs);
  const deadlineMs = deadline === undefined ? Infinity : new Date(deadline).getTime();
  return useSyncExternalStore(subscribeToTicks, () => Date.now() + offsetMs >= deadlineMs);
}
