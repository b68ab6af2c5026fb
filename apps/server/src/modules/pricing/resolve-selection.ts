import {
  canCarryWeight,
  type EstimateRequest,
  findRentalPeriodError,
  FREIGHT_CAPACITIES_KG,
  type ServiceSelection,
} from '@mobility/domain';
import { match } from 'ts-pattern';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import { getServiceType } from '../catalog/catalog-queries.ts';

/** Checks the service's own rules and returns its priced details. */
export async function resolveSelection(
  db: Database,
  request: EstimateRequest,
  startAt: Date,
): Promise<ServiceSelection> {
  return match(request)
    .returnType<ServiceSelection | Promise<ServiceSelection>>()
    .with({ service: 'taxi' }, ({ service }) => ({ service, details: {} }))
    .with({ service: 'delivery' }, ({ service, details }) => ({ service, details }))
    .with({ service: 'rental' }, ({ service, details }) => {
      const errorCode = findRentalPeriodError(startAt, new Date(details.endAt));
      if (errorCode) {
        const message = `details.endAt=${details.endAt} must be 1 hour to 30 days after the start ${startAt.toISOString()}`;
        throw new ApiError(errorCode, message, { field: 'details.endAt' });
      }
      return { service, details: { ...details, startAt: startAt.toISOString() } };
    })
    .with({ service: 'freight' }, ({ service, details }) => {
      const { vehicleSize, weightKg } = details;
      if (!canCarryWeight(vehicleSize, weightKg)) {
        const message = `details.weightKg=${weightKg} exceeds the ${FREIGHT_CAPACITIES_KG[vehicleSize]} kg of vehicleSize=${vehicleSize}`;
        throw new ApiError('vehicle_too_small', message, { field: 'details.vehicleSize' });
      }
      return { service, details };
    })
    .with({ service: 'service' }, async ({ service, details }) => {
      const serviceType = await getServiceType(db, details.serviceTypeId);
      return {
        service,
        details: { serviceTypeId: serviceType.id, serviceTypeName: serviceType.name },
      };
    })
    .exhaustive();
}
