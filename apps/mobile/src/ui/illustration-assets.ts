import basic from '../../assets/illustrations/basic.svg';
import cityHero from '../../assets/illustrations/city-hero.svg';
import driverHire from '../../assets/illustrations/driver-hire.svg';
import eco from '../../assets/illustrations/eco.svg';
import parcel from '../../assets/illustrations/parcel.svg';
import premium from '../../assets/illustrations/premium.svg';
import rental from '../../assets/illustrations/rental.svg';
import standard from '../../assets/illustrations/standard.svg';
import towing from '../../assets/illustrations/towing.svg';
import truck1_5 from '../../assets/illustrations/truck-1-5.svg';
import truck5 from '../../assets/illustrations/truck-5.svg';
import van from '../../assets/illustrations/van.svg';
import vehicleMarker from '../../assets/illustrations/vehicle-marker.svg';
import xl from '../../assets/illustrations/xl.svg';

export const ILLUSTRATION_ASSETS = {
  basic,
  cityHero,
  driverHire,
  eco,
  parcel,
  premium,
  rental,
  standard,
  towing,
  truck1_5,
  truck5,
  van,
  vehicleMarker,
  xl,
};
