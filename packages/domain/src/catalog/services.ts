export const SERVICES = ['taxi', 'delivery', 'rental', 'freight', 'service'] as const;
export type Service = (typeof SERVICES)[number];

export const RIDE_CLASSES = ['basic', 'standard', 'eco', 'premium', 'xl', 'driverHire'] as const;
export type RideClass = (typeof RIDE_CLASSES)[number];

/** Null where the customer provides the car. */
export const RIDE_CLASS_SEATS: Record<RideClass, number | null> = {
  basic: 4,
  standard: 4,
  eco: 4,
  premium: 4,
  xl: 6,
  driverHire: null,
};

export const VEHICLE_CATEGORIES = ['car', 'xl', 'van', 'truck1_5', 'truck5'] as const;
export type VehicleCategory = (typeof VEHICLE_CATEGORIES)[number];

export const TRANSMISSIONS = ['auto', 'manual'] as const;
export type Transmission = (typeof TRANSMISSIONS)[number];

export const PARCEL_SIZES = ['S', 'M', 'L'] as const;
export type ParcelSize = (typeof PARCEL_SIZES)[number];

export const PARCEL_LIMITS: Record<ParcelSize, { weightKg: number; lengthCm: number }> = {
  S: { weightKg: 3, lengthCm: 35 },
  M: { weightKg: 10, lengthCm: 60 },
  L: { weightKg: 25, lengthCm: 100 },
};

export const RENTAL_CATEGORIES = ['car', 'xl'] as const;
export type RentalCategory = (typeof RENTAL_CATEGORIES)[number];

export const RENTAL_SEATS: Record<RentalCategory, number> = { car: 4, xl: 7 };

export const FREIGHT_SCOPES = ['intraCity', 'intercity'] as const;
export type FreightScope = (typeof FREIGHT_SCOPES)[number];

/** In ascending order of capacity. */
export const FREIGHT_VEHICLES = ['van', 'truck1_5', 'truck5'] as const;
export type FreightVehicle = (typeof FREIGHT_VEHICLES)[number];

export const FREIGHT_CAPACITIES_KG: Record<FreightVehicle, number> = {
  van: 800,
  truck1_5: 1500,
  truck5: 5000,
};

/** The 5 t truck carries any weight, in several loads above its capacity. */
export function canCarryWeight(vehicle: FreightVehicle, weightKg: number): boolean {
  return vehicle === 'truck5' || weightKg <= FREIGHT_CAPACITIES_KG[vehicle];
}

export function findSmallestVehicle(weightKg: number): FreightVehicle {
  return FREIGHT_VEHICLES.find((vehicle) => canCarryWeight(vehicle, weightKg)) ?? 'truck5';
}

export function calculateLoadCount(weightKg: number): number {
  return Math.ceil(weightKg / FREIGHT_CAPACITIES_KG.truck5);
}
