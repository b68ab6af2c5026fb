import { SEARCH_TIMEOUT_MS } from '@mobility/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';

/** How long one instance owns a dispatch step. If it crashes, another repeats the step after this. */
export const DISPATCH_LEASE_MS = 2000;

interface SearchFields {
  state: 'searching';
  searchStartedAt: Date;
  searchExpiresAt: Date;
  nextDispatchAt: Date;
}

/** The search lasts 90 s, or until `scheduledAt` if that is later. The caller runs its first step. */
export function createSearchFields(now: Date, scheduledAt: Date | null): SearchFields {
  return {
    state: 'searching',
    searchStartedAt: now,
    searchExpiresAt: max([addMilliseconds(now, SEARCH_TIMEOUT_MS), scheduledAt ?? now]),
    nextDispatchAt: addMilliseconds(now, DISPATCH_LEASE_MS),
  };
}
