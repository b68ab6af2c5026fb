import { match } from 'ts-pattern';
import type { IllustrationName } from '../../ui/illustration.tsx';
import type { OrderKind } from './order-labels.ts';

/** The operator can add service types, which use the generic illustration. */
const SERVICE_TYPE_ILLUSTRATIONS: Record<string, IllustrationName> = {
  'jump-start': 'jumpStart',
  towing: 'towing',
  'tyre-change': 'tyre',
  'fuel-delivery': 'fuel',
  lockout: 'lockout',
};

export function getServiceTypeIllustration(serviceTypeId: string): IllustrationName {
  return SERVICE_TYPE_ILLUSTRATIONS[serviceTypeId] ?? 'roadside';
}

export function getOrderIllustration(order: OrderKind): IllustrationName {
  return match(order)
    .returnType<IllustrationName>()
    .with({ service: 'taxi' }, ({ rideClass }) => rideClass ?? 'standard')
    .with({ service: 'delivery' }, () => 'parcel')
    .with({ service: 'rental' }, ({ details }) => (details.category === 'car' ? 'basic' : 'rental'))
    .with({ service: 'freight' }, ({ details }) => details.vehicleSize)
    .with({ service: 'service' }, ({ details }) =>
      getServiceTypeIllustration(details.serviceTypeId),
    )
    .exhaustive();
}
