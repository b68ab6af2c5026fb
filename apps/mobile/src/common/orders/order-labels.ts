import type {
  Language,
  OrderReference,
  PaymentMethod,
  RideClass,
  ServiceSelection,
} from '@mobility/domain';
import type { TFunction } from 'i18next';
import { match } from 'ts-pattern';

/** An Order, an Offer or a ScheduledJob. */
export type OrderKind = ServiceSelection & { rideClass: RideClass | null };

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

/** Names the service and its variant, such as "Standard taxi", "Small parcel" or "Jump-start". */
export function formatOrderTitle(t: TFunction, language: Language, order: OrderKind): string {
  const variant = formatOrderVariant(t, language, order);
  if (order.service === 'service' || order.rideClass === 'driverHire') {
    return variant;
  }
  return t(`history.titles.${order.service}`, { variant });
}

/** Names the order of a transaction, such as "Taxi to Narantuul Market" or "Driver hire". */
export function formatOrderReference(t: TFunction, order: OrderReference): string {
  const service =
    order.rideClass === 'driverHire'
      ? t('common.rideClasses.driverHire')
      : t(`common.services.${order.service}`);
  return order.dropoffLabel
    ? t('wallet.serviceTo', { service, destination: order.dropoffLabel })
    : service;
}
