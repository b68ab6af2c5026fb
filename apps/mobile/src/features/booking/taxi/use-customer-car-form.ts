import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type BookingDetails, customerCarSchema } from '@mobility/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectCustomerCar } from './customer-car-slice.ts';

export type CustomerCarForm = UseFormReturn<typeof customerCarSchema.infer>;

/** Starts with the car in `previousDetails`, or else with that of the latest driver hire. */
export function useCustomerCarForm(previousDetails: BookingDetails = {}): CustomerCarForm {
  const latestCar = useSelector(selectCustomerCar);
  const { plate = '', transmission = 'auto' } = { ...latestCar, ...previousDetails };
  return useForm({
    resolver: arktypeResolver(customerCarSchema),
    defaultValues: { plate, transmission },
  });
}
