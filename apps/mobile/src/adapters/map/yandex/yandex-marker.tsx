import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../ui/theme.tsx';
import type { MapMarkerProps } from '../map-adapter.ts';
import { Marker, toYamapPoint, Z_INDEXES } from './yamap.ts';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function YandexMarker({
  position,
  anchor = CENTER_ANCHOR,
  zIndex = 0,
  children,
}: MapMarkerProps): ReactElement {
  const { colorScheme } = useTheme();
  // iOS takes the snapshot only when the marker mounts.
  const snapshotKey = JSON.stringify([colorScheme, children.props]);
  return (
    <Marker
      key={snapshotKey}
      point={toYamapPoint(position)}
      anchor={anchor}
      zIndex={Z_INDEXES.marker + zIndex}
      style={styles.marker}
    >
      {/* The snapshot covers only the first native child, so Fabric must not flatten this view. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  // In the normal flow, the marker would stretch to the map's width.
  marker: { position: 'absolute' },
});
