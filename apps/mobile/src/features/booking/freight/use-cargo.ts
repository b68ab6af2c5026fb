import { arktypeResolver } from '@hookform/resolvers/arktype';
import {
  calculateLoadCount,
  canCarryWeight,
  cargoSchema,
  findSmallestVehicle,
  type FreightVehicle,
  type Order,
  weightSchema,
} from '@mobility/domain';
import { type } from 'arktype';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

const cargoFormSchema = cargoSchema.merge({ weightKg: weightSchema });

type FreightDetails = Extract<Order, { service: 'freight' }>['details'];

export interface Cargo {
  form: UseFormReturn<typeof cargoFormSchema.inferIn, unknown, typeof cargoFormSchema.infer>;
  /** Null while the typed weight is empty or invalid. */
  weightKg: number | null;
  loadCount: number;
  /** The chosen vehicle, or the smallest one that carries `weightKg` if that one cannot. */
  vehicleSize: FreightVehicle;
  chooseVehicle: (vehicle: FreightVehicle) => void;
}

export function useCargo(previousDetails: FreightDetails | undefined): Cargo {
  const [chosenVehicle, setChosenVehicle] = useState(previousDetails?.vehicleSize ?? 'van');
  const form = useForm({
    resolver: arktypeResolver(cargoFormSchema),
    mode: 'onTouched',
    defaultValues: {
      weightKg: String(previousDetails?.weightKg ?? ''),
      cargoDescription: previousDetails?.cargoDescription ?? '',
    },
  });
  const parsedWeight = weightSchema(useWatch({ control: form.control, name: 'weightKg' }));
  const weightKg = parsedWeight instanceof type.errors ? null : parsedWeight;
  const isOverloaded = weightKg !== null && !canCarryWeight(chosenVehicle, weightKg);

  return {
    form,
    weightKg,
    loadCount: weightKg === null ? 1 : calculateLoadCount(weightKg),
    vehicleSize: isOverloaded ? findSmallestVehicle(weightKg) : chosenVehicle,
    chooseVehicle: setChosenVehicle,
  };
}
