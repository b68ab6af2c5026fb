import basic from '../../assets/illustrations/basic.svg';
import calendar from '../../assets/illustrations/calendar.svg';
import chat from '../../assets/illustrations/chat.svg';
import cityHero from '../../assets/illustrations/city-hero.svg';
import driverHire from '../../assets/illustrations/driver-hire.svg';
import eco from '../../assets/illustrations/eco.svg';
import emptyWallet from '../../assets/illustrations/empty-wallet.svg';
import error from '../../assets/illustrations/error.svg';
import fuel from '../../assets/illustrations/fuel.svg';
import jumpStart from '../../assets/illustrations/jump-start.svg';
import locationDenied from '../../assets/illustrations/location-denied.svg';
import lockout from '../../assets/illustrations/lockout.svg';
import meander from '../../assets/illustrations/meander.svg';
import noDriver from '../../assets/illustrations/no-driver.svg';
import noResults from '../../assets/illustrations/no-results.svg';
import noTrips from '../../assets/illustrations/no-trips.svg';
import offline from '../../assets/illustrations/offline.svg';
import parcel from '../../assets/illustrations/parcel.svg';
import premium from '../../assets/illustrations/premium.svg';
import rental from '../../assets/illustrations/rental.svg';
import roadside from '../../assets/illustrations/roadside.svg';
import standard from '../../assets/illustrations/standard.svg';
import towing from '../../assets/illustrations/towing.svg';
import truck1_5 from '../../assets/illustrations/truck-1-5.svg';
import truck5 from '../../assets/illustrations/truck-5.svg';
import tyre from '../../assets/illustrations/tyre.svg';
import van from '../../assets/illustrations/van.svg';
import vehicleMarker from '../../assets/illustrations/vehicle-marker.svg';
import xl from '../../assets/illustrations/xl.svg';

export const ILLUSTRATION_ASSETS = {
  basic,
  calendar,
  chat,
  cityHero,
  driverHire,
  eco,
  emptyWallet,
  error,
  fuel,
  jumpStart,
  locationDenied,
  lockout,
  meander,
  noDriver,
  noResults,
  noTrips,
  offline,
  parcel,
  premium,
  rental,
  roadside,
  standard,
  towing,
  truck1_5,
  truck5,
  tyre,
  van,
  vehicleMarker,
  xl,
};
