import type { Address, Order, RideClass, SavedPlace, Service } from '@mobility/domain';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** What the place that the user chooses is for, which determines the next screen. */
export type PlacePurpose =
  | { type: 'trip'; service: 'taxi' | 'delivery' | 'freight'; field: 'pickup' | 'dropoff' }
  | { type: 'pickup' }
  | { type: 'homePickup' }
  | { type: 'savedPlace'; kind: SavedPlace['kind']; savedPlaceId?: string }
  | { type: 'destination'; orderId: string };

/** The outcome of a request for a sign-in code. */
export interface CodeDelivery {
  status: 'sent' | 'rateLimited' | 'failed';
  resendAfterSeconds: number;
}

/** A booking screen takes its points from the booking draft. `previousOrder` fills its other fields. */
interface BookingParams {
  previousOrder?: Order;
  rideClass?: RideClass;
}

// eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- React Navigation needs a type alias.
export type RouteParams = {
  SignIn: undefined;
  VerifyCode: { phone: string; delivery: CodeDelivery };
  ProfileSetup: undefined;
  PrivacyNotice: undefined;

  /** `pickup` replaces the current location in the bookings that start on Home. */
  Home: { pickup?: Address } | undefined;
  PlaceSearch: { purpose: PlacePurpose };
  MapPin: { purpose: PlacePurpose };
  SavedPlaces: undefined;
  EditSavedPlace: { kind: SavedPlace['kind']; savedPlaceId?: string; address: Address };

  TaxiBooking: BookingParams | undefined;
  TrafficAhead: { rideClass: RideClass };
  DeliveryBooking: BookingParams | undefined;
  RentalBooking: BookingParams | undefined;
  FreightBooking: BookingParams | undefined;
  ServiceBooking: BookingParams | undefined;

  /** Displays the customer's order in whichever state it is. */
  Order: { orderId: string };
  ChangeDestination: { orderId: string; dropoff: Address };
  Chat: { orderId: string };

  Wallet: undefined;
  History: undefined;
  OrderDetail: { orderId: string };
  /** Without `orderId`, the request is about the account. */
  Support: { orderId?: string };
  Settings: undefined;

  DriverRegistration: undefined;
  DriverHome: undefined;
  /** Displays the driver's order in whichever state it is. */
  DriverOrder: { orderId: string };
  Earnings: undefined;
  DriverLedger: undefined;
  DriverTrips: undefined;
  ScheduledJobs: undefined;
};

export const BOOKING_ROUTES = {
  taxi: 'TaxiBooking',
  delivery: 'DeliveryBooking',
  rental: 'RentalBooking',
  freight: 'FreightBooking',
  service: 'ServiceBooking',
} as const satisfies Record<Service, keyof RouteParams>;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
type AppNavigation = NativeStackNavigationProp<RouteParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
