import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../../adapters/adapters.ts';
import { selectDevicePosition } from '../../../common/location/location-slice.ts';
import { useTheme } from '../../../ui/theme.tsx';
import { RADII } from '../../../ui/tokens.ts';

/** Makes the driver's own vehicle easy to find among the traffic colours. */
export function VehicleHalo(): ReactElement | null {
  const { map } = useAdapters();
  const { colors } = useTheme();
  const position = useSelector(selectDevicePosition);
  return (
    position && (
      <map.Marker position={position} zIndex={0}>
        <View>
          <View style={[styles.halo, { backgroundColor: colors.accent }]} />
        </View>
      </map.Marker>
    )
  );
}

const styles = StyleSheet.create({
  halo: { width: 72, height: 72, borderRadius: RADII.full, opacity: 0.2 },
});
