import type { Coordinates } from '@mobility/domain';
import { Platform } from 'react-native';

export type NavigationAppId = 'google' | 'apple' | 'yandexMaps' | 'yandexNavigator';

interface NavigationApp {
  name: string;
  /** The route starts at the device's position. */
  createUrl: (destination: Coordinates) => string;
}

export const NAVIGATION_APPS: Record<NavigationAppId, NavigationApp> = {
  google: {
    name: 'Google Maps',
    createUrl: ({ lat, lng }) =>
      `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`,
  },
  apple: {
    name: 'Apple Maps',
    createUrl: ({ lat, lng }) => `maps://?daddr=${lat},${lng}&dirflg=d`,
  },
  yandexMaps: {
    name: 'Yandex Maps',
    createUrl: ({ lat, lng }) => `yandexmaps://maps.yandex.ru/?rtext=~${lat},${lng}&rtt=auto`,
  },
  yandexNavigator: {
    name: 'Yandex Navigator',
    createUrl: ({ lat, lng }) => `yandexnavi://build_route_on_map?lat_to=${lat}&lon_to=${lng}`,
  },
};

export const AVAILABLE_APP_IDS: NavigationAppId[] =
  Platform.OS === 'ios'
    ? ['google', 'apple', 'yandexMaps', 'yandexNavigator']
    : ['google', 'yandexMaps', 'yandexNavigator'];
