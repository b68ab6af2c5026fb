import type { Language, Order, OrderPreview } from '@mobility/domain';
import type { TFunction } from 'i18next';
import { formatOrderVariant } from './order-labels.ts';

/** Names the service and its variant, such as "Standard taxi", "Small parcel" or "Jump-start". */
export function formatOrderTitle(
  t: TFunction,
  language: Language,
  order: Order | OrderPreview,
): string {
  const variant = formatOrderVariant(t, language, order);
  if (order.service === 'service' || order.rideClass === 'driverHire') {
    return variant;
  }
  return t(`history.titles.${order.service}`, { variant });
}
