import { type } from 'arktype';
import { type RideClass, type Service, VEHICLE_CATEGORIES } from '../catalog/services.ts';
import { plateSchema } from '../input/plate.ts';
import { createLineSchema, removeSeparators } from '../input/text.ts';

export const DRIVER_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type DriverStatus = (typeof DRIVER_STATUSES)[number];

/** The colours that the app translates. It displays any other `colour` value unchanged. */
export const VEHICLE_COLOURS = [
  'white',
  'silver',
  'grey',
  'black',
  'blue',
  'red',
  'green',
  'yellow',
  'brown',
] as const;
export type VehicleColour = (typeof VEHICLE_COLOURS)[number];

/** Returns undefined for a `colour` that has no translation. */
export function findVehicleColour(colour: string): VehicleColour | undefined {
  return VEHICLE_COLOURS.find((candidate) => candidate === colour);
}

/** The body limit of `POST /photos`. `GET /photos/:id` serves the re-encoded image. */
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const MAX_VEHICLE_MODEL_LENGTH = 60;
export const MAX_SEAT_COUNT = 20;

export const licenceNumberSchema = type('string').pipe(
  (input) => removeSeparators(input).toUpperCase(),
  type(/^[\dA-ZА-ЯЁӨҮ]{5,12}$/).describe('5 to 12 letters or digits'),
);

const vehicleSchema = type({
  '+': 'delete',
  model: createLineSchema({ minLength: 1, maxLength: MAX_VEHICLE_MODEL_LENGTH }),
  plate: plateSchema,
  colour: createLineSchema({ minLength: 1, maxLength: 30 }),
  seats: type('number.integer >= 1').atMost(MAX_SEAT_COUNT),
  category: type.enumerated(...VEHICLE_CATEGORIES),
  photoId: 'string.uuid',
});
export type Vehicle = typeof vehicleSchema.infer;

/** `POST /driver/registration` */
export const driverRegistrationSchema = type({
  licenceNo: licenceNumberSchema,
  licencePhotoId: 'string.uuid',
  portraitPhotoId: 'string.uuid',
  'canDriveManual?': 'boolean',
  vehicle: vehicleSchema,
});
export type DriverRegistrationRequest = typeof driverRegistrationSchema.infer;

/** `PUT /driver/availability` */
export const availabilitySchema = type({ online: 'boolean' });

/** `GET /driver`: the caller's own registration, or 404 without one. */
export interface Driver {
  userId: string;
  status: DriverStatus;
  /** The operator's explanation of a rejection or suspension. */
  reason: string | null;
  licenceNo: string;
  licencePhotoId: string;
  portraitPhotoId: string;
  canDriveManual: boolean;
  vehicle: Vehicle;
  online: boolean;
  /** The mean of all ratings, or null before the first. */
  rating: number | null;
  services: Service[];
  classes: RideClass[];
  serviceTypeIds: string[];
  submittedAt: string;
}
