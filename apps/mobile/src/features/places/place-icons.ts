import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Bus from 'lucide-react-native/icons/bus';
import Drama from 'lucide-react-native/icons/drama';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import School from 'lucide-react-native/icons/school';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Trophy from 'lucide-react-native/icons/trophy';
import Utensils from 'lucide-react-native/icons/utensils';

export const SAVED_PLACE_ICONS = { home: House, work: Briefcase, other: Star };

const CATEGORY_ICONS: Record<string, LucideIcon> = {
  airport: Plane,
  apartments: Building,
  bank: Banknote,
  building: Building,
  bus_station: Bus,
  bus_stop: Bus,
  culture: Drama,
  embassy: Flag,
  fuel: Fuel,
  government: Landmark,
  hospital: Hospital,
  hotel: BedDouble,
  kindergarten: School,
  landmark: Landmark,
  mall: ShoppingBag,
  market: Store,
  museum: Landmark,
  park: Trees,
  railway_station: TrainFront,
  restaurant: Utensils,
  school: School,
  sport: Trophy,
  street: Signpost,
  supermarket: Store,
  university: GraduationCap,
  worship: Landmark,
};

/** The operator's import can add categories, which get the generic icon. */
export function getCategoryIcon(category: string): LucideIcon {
  return CATEGORY_ICONS[category] ?? MapPin;
}
