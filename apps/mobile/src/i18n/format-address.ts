import type { TFunction } from 'i18next';

/** A point that no geocoder could name has an empty label, and an anonymized order has no address. */
export function formatAddress(t: TFunction, address: { label: string } | null | undefined): string {
  const label = address?.label ?? '';
  return label === '' ? t('places.unnamedPoint') : label;
}
