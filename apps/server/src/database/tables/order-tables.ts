import type {
  Address,
  BookingDetails,
  CancelCause,
  Coordinates,
  FareLine,
  FareRange,
  OrderState,
  PaymentMethod,
  RideClass,
  Route,
  Service,
  ServiceSelection,
  Tariff,
  WaitingPeriod,
} from '@mobility/domain';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface PricedOption extends FareRange {
  rideClass: RideClass | null;
  deposit: number;
  tariff: Tariff;
}

/** The driver's route to the next stop. */
export interface RouteLeg {
  route: Route;
  driverId: string;
  destination: Coordinates;
  plannedAt: string;
}

export interface OrderTables {
  estimates: {
    id: Generated<string>;
    customerId: string;
    orderId: string | null;
    isApplied: Generated<boolean>;
    selection: ServiceSelection;
    pickup: Address;
    dropoff: Address | null;
    scheduledAt: Date | null;
    distanceKm: number;
    durationMin: number;
    isApproximate: boolean;
    route: Route | null;
    options: PricedOption[];
    expiresAt: Date;
  };
  orders: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    version: Generated<number>;
    state: OrderState;
    customerId: string;
    driverId: string | null;
    estimateId: string;

    selection: ServiceSelection;
    service: GeneratedAlways<Service>;
    rideClass: RideClass | null;
    pickup: Address | null;
    dropoff: Address | null;
    bookingDetails: BookingDetails;
    note: string;
    distanceKm: number;
    durationMin: number;

    tariff: Tariff;
    payment: PaymentMethod;
    estimateMin: number;
    estimateMax: number;
    deposit: number;
    outstandingFeeAmount: Generated<number>;
    finalFare: number | null;
    fareLines: Generated<FareLine[]>;
    bonusUsed: Generated<number>;
    cashToCollect: number | null;
    rewardAmount: Generated<number>;
    cancelFee: Generated<number>;

    requiredCapability: string;
    driverCancellations: Generated<{ driverId: string; reason: string }[]>;
    searchStartedAt: Date | null;
    searchExpiresAt: Date | null;
    nextDispatchAt: Date | null;

    createdAt: Date;
    scheduledAt: Date | null;
    acceptedAt: Date | null;
    arrivedAt: Date | null;
    waiting: WaitingPeriod | null;
    startedAt: Date | null;
    endedAt: Date | null;
    cancelCause: CancelCause | null;
    voidedAt: Date | null;
    isApproachNotified: Generated<boolean>;
    isConflictReported: Generated<boolean>;
    ratingStars: number | null;
    ratingComment: Generated<string>;
  };
  orderRoutes: { orderId: string; tripRoute: Route | null; leg: RouteLeg | null };
  offers: {
    orderId: string;
    driverId: string;
    isSequential: boolean;
    status: Generated<'pending' | 'declined' | 'expired'>;
    pickupDistanceKm: number;
    pickupDurationMin: number;
    expiresAt: Date;
  };
  tripFixes: { orderId: string; recordedAt: Date; lat: number; lng: number };
}

export type EstimateRow = Selectable<OrderTables['estimates']>;
export type OrderRow = Selectable<OrderTables['orders']>;
export type OfferRow = Selectable<OrderTables['offers']>;
