import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { MapPadding } from '../../../adapters/map/map-adapter.ts';
import { TRANSITION_TIMING } from '../../../ui/motion.ts';
import { type StopKind, StopSymbol } from '../../../ui/stop-symbol.tsx';
import { Text } from '../../../ui/text.tsx';
import { useTheme } from '../../../ui/theme.tsx';
import { RADII, SHADOWS, SPACING } from '../../../ui/tokens.ts';

const LIFT_OFFSET = 12;

interface CenterPinProps {
  kind: StopKind;
  label: string;
  isLifted: boolean;
  mapPadding: MapPadding;
}

/** Marks the centre of the map's unpadded area, and stays there while the map moves. */
export function CenterPin({ kind, label, isLifted, mapPadding }: CenterPinProps): ReactElement {
  const { colors } = useTheme();
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isLifted ? -LIFT_OFFSET : 0, TRANSITION_TIMING) }],
  }));
  return (
    <View style={[styles.overlay, mapPadding]}>
      <Animated.View style={[styles.half, liftStyle]}>
        <View style={[styles.head, { backgroundColor: colors.inverse }]}>
          <Text variant="labelSmall" color="onInverse">
            {label}
          </Text>
        </View>
        <View style={[styles.stem, { backgroundColor: colors.inverse }]} />
      </Animated.View>
      <StopSymbol kind={kind} />
      <View style={styles.half} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  half: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  head: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.floating,
  },
  stem: { width: 2, height: SPACING.lg },
});
