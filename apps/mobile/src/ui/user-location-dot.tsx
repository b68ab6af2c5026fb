import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme.tsx';
import { RADII, SHADOWS } from './tokens.ts';

export function UserLocationDot(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.marker}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colors.accent }]} />
      <View
        style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.onPrimary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: RADII.full, opacity: 0.16 },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 4,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.raised,
  },
});
