import type { MapAdapter, MapViewProps } from '@mobility/mobile/src/adapters/map/map-adapter.ts';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { MapCanvas } from './map-canvas.tsx';
import { createMapClient } from './map-client.ts';
import { MAP_PALETTES } from './map-style.ts';
import { Marker } from './marker.tsx';
import { Polyline } from './polyline.tsx';
import { VehicleMarker } from './vehicle-marker.tsx';
import type { Size } from './viewport.ts';

/** Creates a map that draws the city of the development server at `serverUrl`. */
export function createSvgMapAdapter({ serverUrl }: { serverUrl: string }): MapAdapter {
  const client = createMapClient(serverUrl);

  function MapView(props: MapViewProps): ReactElement {
    const [size, setSize] = useState<Size | null>(null);
    const backgroundColor = MAP_PALETTES[props.colorScheme].mapLand;

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      // A screen below the top of the navigation stack can report an empty layout.
      if (layout.width > 0 && layout.height > 0) {
        setSize({ width: layout.width, height: layout.height });
      }
    }

    return (
      <View aria-busy={!size} style={[styles.map, { backgroundColor }]} onLayout={handleLayout}>
        {size && <MapCanvas {...props} client={client} size={size} />}
      </View>
    );
  }

  return { MapView, Polyline, Marker, VehicleMarker };
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
