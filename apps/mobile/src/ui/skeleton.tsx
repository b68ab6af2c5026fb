import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from './theme.tsx';
import { RADII } from './tokens.ts';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: keyof typeof RADII;
}

export function Skeleton({
  width = '100%',
  height,
  radius = 'small',
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          flexShrink: 1,
          borderRadius: RADII[radius],
          backgroundColor: colors.border,
        },
        pulseStyle,
      ]}
    />
  );
}
