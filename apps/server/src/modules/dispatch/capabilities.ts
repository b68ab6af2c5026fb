import type { BookingDetails, RideClass, ServiceSelection } from '@mobility/domain';
import { match } from 'ts-pattern';
import type { DriverRow } from '../../database/tables/account-tables.ts';

// A capability is a string such as `taxi:standard` or `freight:van`. A driver matches an order if
// the driver's capabilities contain the one that the order requires.

const MANUAL_DRIVER_HIRE = 'taxi:driverHire:manual';

type Approval = Pick<
  DriverRow,
  'services' | 'classes' | 'serviceTypeIds' | 'canDriveManual' | 'vehicle'
>;

export function getRequiredCapability(
  selection: ServiceSelection,
  rideClass: RideClass | null,
  { transmission }: BookingDetails,
): string {
  return match(selection)
    .with({ service: 'taxi' }, () =>
      transmission === 'manual' ? MANUAL_DRIVER_HIRE : `taxi:${String(rideClass)}`,
    )
    .with({ service: 'delivery' }, () => 'delivery')
    .with({ service: 'rental' }, ({ details }) => `rental:${details.category}`)
    .with({ service: 'freight' }, ({ details }) => `freight:${details.vehicleSize}`)
    .with({ service: 'service' }, ({ details }) => `service:${details.serviceTypeId}`)
    .exhaustive();
}

function listTaxiCapabilities({ classes, canDriveManual }: Approval): string[] {
  const capabilities = classes.map((rideClass) => `taxi:${rideClass}`);
  return canDriveManual && classes.includes('driverHire')
    ? [...capabilities, MANUAL_DRIVER_HIRE]
    : capabilities;
}

export function listCapabilities(approval: Approval): string[] {
  return approval.services.flatMap((service) =>
    match(service)
      .with('taxi', () => listTaxiCapabilities(approval))
      .with('delivery', () => ['delivery'])
      .with('rental', 'freight', () => [`${service}:${approval.vehicle.category}`])
      .with('service', () =>
        approval.serviceTypeIds.map((serviceTypeId) => `service:${serviceTypeId}`),
      )
      .exhaustive(),
  );
}
