import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './tokens.ts';

interface MapTopBarProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Full-width content below the controls, such as a floating card. */
  children?: ReactNode;
}

/** Floats controls over the top of a map, below the status bar. */
export function MapTopBar({ leading, trailing, children }: MapTopBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top + SPACING.sm }]}>
      <View style={styles.controls}>
        <View>{leading}</View>
        <View>{trailing}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
