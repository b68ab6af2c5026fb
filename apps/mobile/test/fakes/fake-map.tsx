import { View } from 'react-native';
import type { MapAdapter } from '../../src/adapters/map/map-adapter.ts';

export const fakeMap: MapAdapter = {
  MapView: ({ isTrafficVisible, children }) => (
    <View testID="map">
      {isTrafficVisible && <View testID="traffic-layer" />}
      {children}
    </View>
  ),
  Polyline: () => <View testID="polyline" />,
  Marker: ({ children }) => children,
  VehicleMarker: () => <View testID="vehicle-marker" />,
};
