import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { PrivacyNoticeScreen } from '../features/auth/privacy-notice-screen.tsx';
import { ProfileSetupScreen } from '../features/auth/profile-setup-screen.tsx';
import { SignInScreen } from '../features/auth/sign-in-screen.tsx';
import { VerifyCodeScreen } from '../features/auth/verify-code-screen.tsx';
import { DeliveryBookingScreen } from '../features/booking/delivery/delivery-booking-screen.tsx';
import { FreightBookingScreen } from '../features/booking/freight/freight-booking-screen.tsx';
import { RentalBookingScreen } from '../features/booking/rental/rental-booking-screen.tsx';
import { ServiceBookingScreen } from '../features/booking/roadside/service-booking-screen.tsx';
import { TaxiBookingScreen } from '../features/booking/taxi/taxi-booking-screen.tsx';
import { TrafficAheadScreen } from '../features/booking/traffic/traffic-ahead-screen.tsx';
import { ChatScreen } from '../features/chat/chat-screen.tsx';
import { DriverHomeScreen } from '../features/driver/home/driver-home-screen.tsx';
import { DriverOrderScreen } from '../features/driver/order/driver-order-screen.tsx';
import { DriverTripsScreen } from '../features/driver-account/driver-trips-screen.tsx';
import { DriverLedgerScreen } from '../features/driver-account/earnings/driver-ledger-screen.tsx';
import { EarningsScreen } from '../features/driver-account/earnings/earnings-screen.tsx';
import { ScheduledJobsScreen } from '../features/driver-account/jobs/scheduled-jobs-screen.tsx';
import { DriverRegistrationScreen } from '../features/driver-account/registration/driver-registration-screen.tsx';
import { OrderDetailScreen } from '../features/history/detail/order-detail-screen.tsx';
import { HistoryScreen } from '../features/history/history-screen.tsx';
import { SupportScreen } from '../features/history/support/support-screen.tsx';
import { HomeScreen } from '../features/home/home-screen.tsx';
import { ChangeDestinationScreen } from '../features/orders/destination/change-destination-screen.tsx';
import { OrderScreen } from '../features/orders/order-screen.tsx';
import { MapPinScreen } from '../features/places/pin/map-pin-screen.tsx';
import { EditSavedPlaceScreen } from '../features/places/saved/edit-saved-place-screen.tsx';
import { SavedPlacesScreen } from '../features/places/saved/saved-places-screen.tsx';
import { PlaceSearchScreen } from '../features/places/search/place-search-screen.tsx';
import { SettingsScreen } from '../features/settings/settings-screen.tsx';
import { WalletScreen } from '../features/wallet/wallet-screen.tsx';
import type { RouteParams } from '../navigation/routes.ts';
import { selectMode, selectUser } from '../state/session-slice.ts';
import { useTheme } from '../ui/theme.tsx';
import { SessionServices } from './session-services.tsx';

const { Navigator, Group, Screen } = createNativeStackNavigator<RouteParams>();

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { colors } = useTheme();
  const user = useSelector(selectUser);
  const mode = useSelector(selectMode);
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors],
  );

  return (
    <NavigationContainer theme={theme} initialState={initialState} onReady={() => setIsReady(true)}>
      <Navigator screenOptions={{ headerShown: false }}>
        {!user && (
          <Group>
            <Screen name="SignIn" component={SignInScreen} />
            <Screen name="VerifyCode" component={VerifyCodeScreen} />
          </Group>
        )}
        {user?.isProfileComplete === false && (
          <Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {user?.isProfileComplete && (
          // The key empties the stack when the mode changes. The first screen is the root.
          <Group navigationKey={mode}>
            {mode === 'customer' && <Screen name="Home" component={HomeScreen} />}
            {mode === 'driver' && <Screen name="DriverHome" component={DriverHomeScreen} />}
            {mode === 'driver' && <Screen name="DriverOrder" component={DriverOrderScreen} />}
            <Screen name="Wallet" component={WalletScreen} />
            <Screen name="PlaceSearch" component={PlaceSearchScreen} />
            <Screen name="MapPin" component={MapPinScreen} />
            <Screen name="SavedPlaces" component={SavedPlacesScreen} />
            <Screen name="EditSavedPlace" component={EditSavedPlaceScreen} />
            <Screen name="TaxiBooking" component={TaxiBookingScreen} />
            <Screen name="TrafficAhead" component={TrafficAheadScreen} />
            <Screen name="DeliveryBooking" component={DeliveryBookingScreen} />
            <Screen name="FreightBooking" component={FreightBookingScreen} />
            <Screen name="RentalBooking" component={RentalBookingScreen} />
            <Screen name="ServiceBooking" component={ServiceBookingScreen} />
            <Screen name="Order" component={OrderScreen} />
            <Screen name="ChangeDestination" component={ChangeDestinationScreen} />
            <Screen name="Chat" component={ChatScreen} />
            <Screen name="History" component={HistoryScreen} />
            <Screen name="OrderDetail" component={OrderDetailScreen} />
            <Screen name="Support" component={SupportScreen} />
            <Screen name="Settings" component={SettingsScreen} />
            <Screen name="DriverRegistration" component={DriverRegistrationScreen} />
            <Screen name="Earnings" component={EarningsScreen} />
            <Screen name="DriverLedger" component={DriverLedgerScreen} />
            <Screen name="DriverTrips" component={DriverTripsScreen} />
            <Screen name="ScheduledJobs" component={ScheduledJobsScreen} />
          </Group>
        )}
        {user && <Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />}
      </Navigator>
      {isReady && user?.isProfileComplete && <SessionServices />}
    </NavigationContainer>
  );
}
