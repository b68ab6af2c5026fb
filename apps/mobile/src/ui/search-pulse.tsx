import { range } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from './theme.tsx';
import { RADII } from './tokens.ts';

const RING_COUNT = 3;
const CYCLE_DURATION_MS = 3600;
const MAX_RING_OPACITY = 0.36;

/** Expanding rings. Lay them over the map, because a native marker cannot animate. */
export function SearchPulse({ size = 300 }: { size?: number }): ReactElement {
  const cycleProgress = useSharedValue(0);
  useEffect(() => {
    cycleProgress.set(
      withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [cycleProgress]);

  return (
    <View style={{ width: size, height: size, pointerEvents: 'none' }}>
      {range(RING_COUNT).map((index) => (
        <PulseRing key={index} cycleProgress={cycleProgress} phase={index / RING_COUNT} />
      ))}
    </View>
  );
}

interface PulseRingProps {
  cycleProgress: SharedValue<number>;
  phase: number;
}

function PulseRing({ cycleProgress, phase }: PulseRingProps): ReactElement {
  const { colors } = useTheme();
  const ringStyle = useAnimatedStyle(() => {
    const scale = (cycleProgress.get() + phase) % 1;
    return { opacity: MAX_RING_OPACITY * (1 - scale), transform: [{ scale }] };
  });
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: RADII.full, backgroundColor: colors.accent },
        ringStyle,
      ]}
    />
  );
}
