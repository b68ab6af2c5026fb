import type { LocationFix } from '@mobility/domain';
import { type EqualityFn, useSelector } from 'react-redux';
import type { StoreState } from '../../api/app-thunk.ts';
import { selectDriverPosition } from '../../state/orders-slice.ts';

/** Re-renders the caller with each position report, unless `isEqual` accepts the previous one. */
export function useDriverPosition(
  orderId: string,
  isEqual?: EqualityFn<LocationFix | undefined>,
): LocationFix | undefined {
  return useSelector((state: StoreState) => selectDriverPosition(state, orderId), isEqual);
}
