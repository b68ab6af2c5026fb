import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type BookingDetails, customerCarSchema } from '@mobility/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';

export type CustomerCarForm = UseFormReturn<typeof customerCarSchema.infer>;

export function useCustomerCarForm(previousDetails: BookingDetails = {}): CustomerCarForm {
  const { plate = '', transmission = 'auto' } = previousDetails;
  return useForm({
    resolver: arktypeResolver(customerCarSchema),
    defaultValues: { plate, transmission },
  });
}
