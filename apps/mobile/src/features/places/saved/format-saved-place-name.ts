import type { SavedPlace } from '@mobility/domain';
import type { TFunction } from 'i18next';

export function formatSavedPlaceName(t: TFunction, { kind, name }: SavedPlace): string {
  return kind === 'other' ? name : t(`places.kinds.${kind}`);
}
