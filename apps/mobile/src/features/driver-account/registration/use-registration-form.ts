import { arktypeResolver } from '@hookform/resolvers/arktype';
import {
  type Driver,
  type DriverRegistrationRequest,
  driverRegistrationSchema,
} from '@mobility/domain';
import { pick } from 'es-toolkit';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

export type RegistrationControl = Control<DriverRegistrationRequest>;

export const PHOTO_FIELD_NAMES = {
  licence: 'licencePhotoId',
  portrait: 'portraitPhotoId',
  vehicle: 'vehicle.photoId',
} as const;

const EMPTY_REGISTRATION: DriverRegistrationRequest = {
  licenceNo: '',
  licencePhotoId: '',
  portraitPhotoId: '',
  canDriveManual: false,
  vehicle: { category: 'car', model: '', plate: '', colour: '', seats: 4, photoId: '' },
};

/** Starts from the previous registration of `driver`, if there is one. */
export function useRegistrationForm(
  driver: Driver | undefined,
): UseFormReturn<DriverRegistrationRequest> {
  return useForm({
    resolver: arktypeResolver(driverRegistrationSchema),
    defaultValues: driver
      ? pick(driver, [
          'licenceNo',
          'licencePhotoId',
          'portraitPhotoId',
          'canDriveManual',
          'vehicle',
        ])
      : EMPTY_REGISTRATION,
  });
}
