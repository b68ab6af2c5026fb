import {
  calculateDeposit,
  calculateFareRange,
  findTariff,
  getFreightVariant,
  RIDE_CLASSES,
  type RideClass,
  type ServiceSelection,
  type Tariff,
  type TripMeasurement,
} from '@mobility/domain';
import { match } from 'ts-pattern';
import { ApiError } from '../../api-error.ts';
import type { PricedOption } from '../../database/tables/order-tables.ts';

interface TariffChoice {
  variant: string;
  rideClass?: RideClass;
}

function listTariffChoices(selection: ServiceSelection): TariffChoice[] {
  return match(selection)
    .with({ service: 'taxi' }, () =>
      RIDE_CLASSES.map((rideClass) => ({ variant: rideClass, rideClass })),
    )
    .with({ service: 'delivery' }, ({ details }) => [{ variant: details.parcelSize }])
    .with({ service: 'rental' }, ({ details }) => [{ variant: details.category }])
    .with({ service: 'freight' }, ({ details }) => [
      { variant: getFreightVariant(details.scope, details.vehicleSize) },
    ])
    .with({ service: 'service' }, ({ details }) => [{ variant: details.serviceTypeId }])
    .exhaustive();
}

export function priceOption(
  { tariff, rideClass }: Pick<PricedOption, 'tariff' | 'rideClass'>,
  selection: ServiceSelection,
  trip: TripMeasurement,
): PricedOption {
  const range = calculateFareRange(tariff, selection, trip);
  return { rideClass, tariff, ...range, deposit: calculateDeposit(tariff, range.estimateMin) };
}

/** Returns one option for each of the selection's choices that has a tariff. */
export function priceOptions(
  tariffs: Tariff[],
  selection: ServiceSelection,
  trip: TripMeasurement,
): PricedOption[] {
  const options = listTariffChoices(selection).flatMap(({ variant, rideClass = null }) => {
    const tariff = findTariff(tariffs, selection.service, variant);
    return tariff ? [priceOption({ tariff, rideClass }, selection, trip)] : [];
  });
  if (options.length === 0) {
    throw new ApiError(
      'service_unavailable',
      `service=${selection.service} has no tariff for these details`,
    );
  }
  return options;
}
