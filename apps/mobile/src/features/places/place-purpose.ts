import type { TFunction } from 'i18next';
import { match } from 'ts-pattern';
import type { PlacePurpose } from '../../navigation/routes.ts';
import type { StopKind } from '../../ui/stop-symbol.tsx';

/** Names the point that the user is choosing, such as "Pickup" or "Home". */
export function formatPurposeTitle(t: TFunction, purpose: PlacePurpose): string {
  return match(purpose)
    .with({ type: 'trip' }, ({ field }) => t(`common.${field}`))
    .with({ type: 'pickup' }, { type: 'homePickup' }, () => t('common.pickup'))
    .with({ type: 'savedPlace' }, ({ kind }) => t(`places.kinds.${kind}`))
    .with({ type: 'destination' }, () => t('places.search.destinationTitle'))
    .exhaustive();
}

export function getStopKind(purpose: PlacePurpose): StopKind {
  return match(purpose)
    .returnType<StopKind>()
    .with({ type: 'trip' }, ({ field }) => field)
    .with({ type: 'pickup' }, { type: 'homePickup' }, () => 'pickup')
    .with({ type: 'savedPlace' }, { type: 'destination' }, () => 'dropoff')
    .exhaustive();
}
