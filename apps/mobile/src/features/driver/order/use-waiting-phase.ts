import type { WaitingPeriod } from '@mobility/domain';
import { useHasPassed } from '../../../state/use-has-passed.ts';

interface WaitingPhase {
  phase: 'notifying' | 'free' | 'over' | 'noShowAllowed';
  endsAt: string | null;
}

/** `waiting` is null until the server has received the Arrived step. */
export function useWaitingPhase(waiting: WaitingPeriod | null): WaitingPhase {
  const isFreeWaitingOver = useHasPassed(waiting?.freeUntil);
  const canReportNoShow = useHasPassed(waiting?.noShowAllowedAt);
  if (!waiting) {
    return { phase: 'notifying', endsAt: null };
  }
  if (canReportNoShow) {
    return { phase: 'noShowAllowed', endsAt: null };
  }
  return isFreeWaitingOver
    ? { phase: 'over', endsAt: waiting.noShowAllowedAt }
    : { phase: 'free', endsAt: waiting.freeUntil };
}
