import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme.tsx';
import { RADII } from './tokens.ts';

export type StopKind = 'pickup' | 'dropoff';

/** A pickup is a circle and a drop-off a square, on the map and beside addresses. */
export function StopSymbol({ kind }: { kind: StopKind }): ReactElement {
  const { colors } = useTheme();
  const isPickup = kind === 'pickup';
  return (
    <View
      style={[
        styles.symbol,
        isPickup && styles.circle,
        { backgroundColor: isPickup ? colors.accent : colors.textPrimary },
      ]}
    >
      <View
        style={[styles.center, isPickup && styles.circle, { backgroundColor: colors.background }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
  },
  center: { width: 6, height: 6 },
  circle: { borderRadius: RADII.full },
});
