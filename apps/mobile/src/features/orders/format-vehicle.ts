import { findVehicleColour, type Vehicle } from '@mobility/domain';
import type { TFunction } from 'i18next';

/** Returns the colour and the model, such as "Yellow Hyundai Sonata". */
export function formatVehicle(
  t: TFunction,
  { colour, model }: Pick<Vehicle, 'colour' | 'model'>,
): string {
  const knownColour = findVehicleColour(colour);
  return `${knownColour ? t(`common.colours.${knownColour}`) : colour} ${model}`;
}
