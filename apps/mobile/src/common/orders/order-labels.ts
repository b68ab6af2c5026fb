import type { Language, PaymentMethod, RideClass, ServiceSelection } from '@mobility/domain';
import type { TFunction } from 'i18next';
import { match } from 'ts-pattern';
import type { IllustrationName } from '../../ui/illustration.tsx';

/** An Order, an Offer or a ScheduledJob. */
type OrderKind = ServiceSelection & { rideClass: RideClass | null };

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

/** Names the choice within the service, such as "Standard", "1.5 t truck" or "Jump-start". */
export function formatOrderVariant(t: TFunction, language: Language, order: OrderKind): string {
  return match(order)
    .with({ service: 'taxi' }, ({ rideClass }) =>
      t(`common.rideClasses.${rideClass ?? 'standard'}`),
    )
    .with({ service: 'delivery' }, ({ details }) => t(`common.parcelSizes.${details.parcelSize}`))
    .with({ service: 'rental' }, ({ details }) => t(`common.vehicleCategories.${details.category}`))
    .with({ service: 'freight' }, ({ details }) =>
      t(`common.vehicleCategories.${details.vehicleSize}`),
    )
    .with({ service: 'service' }, ({ details }) => details.serviceTypeName[language])
    .exhaustive();
}

export function formatPayment(t: TFunction, payment: PaymentMethod): string {
  return t(payment === 'bonus' ? 'common.payments.bonusAndCash' : 'common.payments.cash');
}
